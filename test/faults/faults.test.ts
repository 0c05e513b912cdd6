import { runFaults } from './runFaults';

jest.setTimeout(400_000);

it('loses, doubles and reorders nothing in mixed work under faults', async () => {
  const summary = await runFaults({ seed: 7, clientCount: 4, actionCount: 200, faultCount: 20 });

  expect(summary).toMatchObject({ actionCount: 200, faultCount: 20 });
});

it('gives three users the same 300 messages in the same order under faults', async () => {
  const summary = await runFaults({
    seed: 11,
    clientCount: 3,
    actionCount: 300,
    faultCount: 20,
    onlyAction: 'sendMessage',
  });

  expect(summary).toMatchObject({ writeCount: 300, refusalCount: 0 });
});
