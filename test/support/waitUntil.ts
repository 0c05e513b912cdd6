export { waitUntil } from '../../dev/waitUntil';
