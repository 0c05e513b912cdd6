/** The code that is loaded after the first frame. */
export { createRepositories } from './repositories';
export * as views from './screens/deferred/views';
export { startSync } from './sync/startSync';
