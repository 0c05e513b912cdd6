import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { mapValues } from 'es-toolkit';
import { signIn, type Account } from '../../../dev/client/accounts';
import { seedOrganization } from '../../../dev/sample/seedOrganization';
import { SAMPLE_USERS } from '../../../dev/sample/users';
import { clearFirestore } from '../../e2e/support/clearFirestore';
import { test as e2eTest, expect } from '../../e2e/support/fixtures';
import { testBackend } from '../../support/backend';
import { pressButton } from './actions';
import { withDelayedCalls } from './faults';
import { revealElement } from './rendering';

export const SCENARIO_TIMEOUT_MS = 600_000;

interface SceneFixtures {
  /** What a spec does with each scene: it takes screenshots, or checks accessibility. */
  inspectScene(name: string, subject: Locator): Promise<void>;
  /** Inspects the page once `subject` is in view and, unless `isLoading`, nothing is loading. */
  recordScene(name: string, subject: Locator, options?: { isLoading: boolean }): Promise<void>;
  /** Presses `button`, and records the page while its request is pending. */
  recordSubmission(name: string, button: Locator): Promise<void>;
  /** Records the toast that matches `message`, and dismisses it. */
  recordToast(name: string, page: Page, message: string | RegExp): Promise<void>;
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

  recordSubmission: async ({ recordScene }, provide) => {
    await provide((name, button) =>
      withDelayedCalls(button.page(), async () => {
        await button.click();
        const busyButton = button.and(button.page().locator('[aria-busy=true]'));
        await recordScene(name, busyButton, { isLoading: true });
      }),
    );
  },

  recordToast: async ({ recordScene }, provide) => {
    await provide(async (name, page, message) => {
      await expect(page.getByRole('dialog')).toBeHidden();
      await recordScene(name, page.getByRole('status').filter({ hasText: message }));
      await pressButton(page, 'Dismiss');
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
