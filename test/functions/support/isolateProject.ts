/**
 * Runs before each test file, and points the Admin SDK at an emulator project of its own. No
 * triggers run there, and its transactions cannot block another file's: in the emulator, a query in
 * a transaction locks its whole collection.
 */
import { randomUUID } from 'node:crypto';

process.env.GCLOUD_PROJECT = `demo-${randomUUID().slice(-12)}`;
