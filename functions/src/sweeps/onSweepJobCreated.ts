import { onDocumentCreated } from 'firebase-functions/firestore';
import { runSweep } from './runSweep';

export const onSweepJobCreated = onDocumentCreated(
  { document: 'sweepJobs/{jobId}', retry: true, timeoutSeconds: 540 },
  event => runSweep(event.params.jobId),
);
