/**
 * Import this module first. It points the Admin SDK at an emulator project in which no triggers
 * run, so the test decides when, how often and in which order each sweep runs.
 */
import { randomUUID } from 'node:crypto';

process.env.GCLOUD_PROJECT = `demo-${randomUUID().slice(-12)}`;
