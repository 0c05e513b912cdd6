import type { FirebaseClient } from './firebaseClient';
import type { RequestMonitor } from './requestMonitor';

export type RepositoryContext = FirebaseClient & RequestMonitor;
