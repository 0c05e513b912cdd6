import { randomUUID } from 'node:crypto';
import type { Locator } from '@playwright/test';
import { mapValues } from 'es-toolkit';
import { signIn, type Account } from '../../../dev/client/accounts';
import { seedOrganization } from '../../../dev/sample/seedOrganization';
import { SAMPLE_USERS } from '../../../dev/sample/users';
import { clearFirestore } from '../../e2e/support/clearFirestore';
import { test as e2eTest, expect } from '../../e2e/support/fixtures';
import { testBackend } from '../../support/backend';
import { revealElement } from './rendering';

export const SCENARIO_TIMEOUT_MS = 600_000;

interface SceneFixtures {
  /** What a spec does with each scene: it takes screenshots, or checks accessibility. */
  inspectScene(name: string, subject: Locator): Promise<void>;
  /** Inspects the page once `subject` is in view and, unless `isLoading`, nothing is loading. */
  recordScene(name: string, subject: Locator, options?: { isLoading: boolean }): Promise<void>;
}

interface WorkerFixtures {
  /** The admin of a sample organization. Scenarios share it, so they leave its items unchanged. */
  sampleAdmin: Account;
  emptyWorkerFirestore: void;
}

export const scenarioTest = e2eTest.extend<SceneFixtures, WorkerFixtures>({
  contextOptions: { reducedMotion: 'reduce' },

  // The sample organization outlives a test, so Firestore is cleared once per worker.
  emptyFirestore: ({}, provide) => provide(),
  emptyWorkerFirestore: [
    async ({}, provide) => provide(await clearFirestore()),
    { scope: 'worker', auto: true },
  ],

  inspectScene: undefined,

  recordScene: async ({ inspectScene }, provide) => {
    await provide(async (name, subject, options) => {
      const page = subject.page();
      const visibleSubject = subject.filter({ visible: true }).first();
      await expect(visibleSubject, name).toBeVisible();
      if (!options?.isLoading) {
        await expect(page.getByRole('progressbar', { name: /^Loading/ }), name).toHaveCount(0);
      }
      await revealElement(visibleSubject);
      await inspectScene(name, visibleSubject);
    });
  },

  sampleAdmin: [
    async ({}, provide) => {
      const domainSuffix = `-${randomUUID().slice(0, 6)}.test`;
      const users = mapValues(SAMPLE_USERS, user => ({
        ...user,
        email: user.email.replace(/\.test$/, domainSuffix),
      }));
      await seedOrganization(testBackend.ports, new AbortController().signal, users);
      const admin = await signIn(testBackend.ports, users.maya);
      await provide(admin);
      await admin.close();
    },
    { scope: 'worker', timeout: SCENARIO_TIMEOUT_MS },
  ],
});

/** A test body that drives the app through a series of scenes: screens in one state each. */
export type Scenario = Parameters<typeof scenarioTest>[2];
