import { test as baseTest, expect } from '@playwright/test';
import type { Account } from '../../../dev/client/accounts';
import { ensureSettingsDocument } from '../../support/ensureSettingsDocument';
import { closeClients, createTeam, type Team } from '../../support/team';
import { clearFirestore } from './clearFirestore';
import { createDevice, type Device, type DeviceOptions } from './device';

interface Fixtures {
  /** A new organization for this test alone. */
  team: Team;
  /**
   * Launches the app on a new device, signed in as `account` unless that is null. A console error
   * or an uncaught exception on any device fails the test.
   */
  openDevice(account: Account | null, options?: DeviceOptions): Promise<Device>;
  emptyFirestore: void;
  clientCleanup: void;
}

export const test = baseTest.extend<Fixtures>({
  team: async ({}, provide) => {
    await provide(await createTeam());
  },

  openDevice: async ({ browser }, provide) => {
    const devices: Device[] = [];
    await provide(async (account, options) => {
      const device = await createDevice(browser, options);
      devices.push(device);
      await device.launch();
      if (account) {
        await ensureSettingsDocument(account.id);
        await device.signIn(account);
      }
      return device;
    });
    const errors = devices.flatMap(device => device.unexpectedErrors);
    await Promise.all(devices.map(device => device.close()));
    expect(errors, 'console errors and uncaught exceptions').toEqual([]);
  },

  emptyFirestore: [async ({}, provide) => provide(await clearFirestore()), { auto: true }],

  clientCleanup: [
    async ({}, provide) => {
      await provide();
      await closeClients();
    },
    { auto: true },
  ],
});

export { expect };
