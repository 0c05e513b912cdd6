import { range } from 'es-toolkit';
import { collections } from '../../../functions/src/core/collections';
import { TODAY } from '../../support/factories';
import { countOutcomes } from '../support/callOperation';
import { findDocuments } from '../support/documents';
import { callItems, readItem } from '../support/items';
import { createRandomId, seedItem, seedTeam } from '../support/seedTeam';

const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';
const ENTRY_FIELDS = { date: TODAY, hours: 1, timeZone: 'UTC' };
const WEEK_FAILURE = {
  reason: 'invalidInput',
  field: 'date',
  message: expect.stringMatching(/current week/),
};
const CAP_FAILURE = { reason: 'limitReached', field: 'hours' };

let team;
let item;
beforeEach(async () => {
  team = await seedTeam();
  item = await seedItem(team);
});

/** Resolves to the entry's id. */
async function logTime(input = {}, { user = team.member, clientId = createRandomId(), now } = {}) {
  await callItems(
    user,
    'logTime',
    { itemId: item.id, ...ENTRY_FIELDS, ...input },
    { clientId, now },
  );
  return clientId;
}

function updateEntry(entryId, input) {
  return callItems(team.member, 'updateTimeEntry', { entryId, ...ENTRY_FIELDS, ...input });
}

const findEntries = () => findDocuments(collections.timeEntries, { itemId: item.id });

describe('loggedHours', () => {
  test('is the sum of the entries, and nothing else of the item changes', async () => {
    await logTime({ hours: 1.5 });
    await logTime({ hours: 0.75 }, { user: team.otherMember });
    expect(await readItem(item.id)).toEqual({ ...item, loggedHours: 2.25 });
  });

  test('follows an edit', async () => {
    const fields = { date: MONDAY, hours: 0.5, note: 'Corrected' };
    await updateEntry(await logTime({ hours: 2 }), fields);

    expect(await findEntries()).toMatchObject([fields]);
    expect((await readItem(item.id)).loggedHours).toBe(0.5);
  });

  test('follows a deletion', async () => {
    await logTime({ hours: 1.5 });
    await callItems(team.member, 'deleteTimeEntry', { entryId: await logTime(), timeZone: 'UTC' });

    expect(await findEntries()).toMatchObject([{ hours: 1.5 }]);
    expect((await readItem(item.id)).loggedHours).toBe(1.5);
  });

  test('counts a replayed entry once', async () => {
    const clientId = await logTime();
    await logTime({}, { clientId });
    expect((await readItem(item.id)).loggedHours).toBe(1);
  });
});

describe('the current week', () => {
  test.each([SUNDAY, '2027-01-14'])('excludes a new entry on %s', async date => {
    await expect(logTime({ date })).rejects.toMatchObject(WEEK_FAILURE);
  });

  test('applies to the new date of an edit', async () => {
    await expect(updateEntry(await logTime(), { date: SUNDAY })).rejects.toMatchObject(
      WEEK_FAILURE,
    );
  });

  test("starts on the organization's week start", async () => {
    await collections.organizations.doc(team.organization.id).update({ weekStart: 'sun' });
    await logTime({ date: SUNDAY });
    expect(await findEntries()).toMatchObject([{ date: SUNDAY }]);
  });

  test.each([
    ['Pacific/Kiritimati', MONDAY, SUNDAY],
    ['Asia/Kathmandu', MONDAY, SUNDAY],
    ['Pacific/Pago_Pago', SUNDAY, MONDAY],
  ])('is judged in the zone %s', async (timeZone, openDay, closedDay) => {
    const now = Date.parse('2027-01-10T18:15Z');
    await logTime({ date: openDay, timeZone }, { now });
    await expect(logTime({ date: closedDay, timeZone }, { now })).rejects.toMatchObject(
      WEEK_FAILURE,
    );
  });
});

describe('the daily cap', () => {
  test('counts all items', async () => {
    await logTime({ itemId: (await seedItem(team)).id, hours: 23.25 });
    await expect(logTime({ hours: 1 })).rejects.toMatchObject(CAP_FAILURE);
  });

  test('is per user and per day', async () => {
    await logTime({ hours: 24 });
    await logTime({ hours: 24, date: MONDAY });
    await logTime({ hours: 24 }, { user: team.lead });
    expect(await findEntries()).toHaveLength(3);
  });

  test('does not count the old hours of an edited entry', async () => {
    await updateEntry(await logTime({ hours: 20 }), { hours: 24 });
    expect(await findEntries()).toMatchObject([{ hours: 24 }]);
  });

  test('refuses to move an entry to a full day', async () => {
    await logTime({ hours: 24, date: MONDAY });
    await expect(updateEntry(await logTime(), { date: MONDAY })).rejects.toMatchObject(CAP_FAILURE);
  });

  test('leaves 24 hours of twenty simultaneous 2-hour entries', async () => {
    const outcomes = await countOutcomes(range(20).map(() => logTime({ hours: 2 })));

    expect(outcomes).toEqual({ ok: 12, limitReached: 8 });
    expect(await findEntries()).toHaveLength(12);
    expect((await readItem(item.id)).loggedHours).toBe(24);
  });
});

test("reusing the id of a colleague's entry does not replace it", async () => {
  const clientId = await logTime();
  await expect(logTime({}, { clientId, user: team.lead })).rejects.toMatchObject({
    reason: 'invalidInput',
  });
  expect(await findEntries()).toMatchObject([{ userId: team.member.id }]);
});

describe.each([
  ['updateTimeEntry', { ...ENTRY_FIELDS, date: '2027-01-18' }],
  ['deleteTimeEntry', { timeZone: 'UTC' }],
])('%s', (operation, fields) => {
  test('is refused for anyone but the author', async () => {
    const input = { ...fields, entryId: await logTime() };
    await expect(callItems(team.admin, operation, input)).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });

  test("is refused once the entry's week has ended", async () => {
    const input = { ...fields, entryId: await logTime() };
    const now = Date.parse('2027-01-18T00:00Z');
    await expect(callItems(team.member, operation, input, { now })).rejects.toMatchObject(
      WEEK_FAILURE,
    );
  });
});
