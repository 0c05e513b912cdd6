/** The functions as the emulator runs them. */
import { firestore } from '../../functions/src/core/firebase';

// By default the SDK resends a read that a deadlock aborted. The emulator then refuses the closed
// transaction with an error that, unlike Firestore's, the SDK does not retry. With this setting
// the abort reaches `runTransaction`, which retries it.
firestore.settings({ gaxServerStreamingRetries: true });

export * from '../../functions/src';
