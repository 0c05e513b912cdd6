/** The code that is loaded after the first frame. */
export { FullApp } from './FullApp';
export { createRepositories } from './repositories';
export { startSync } from './sync/startSync';
