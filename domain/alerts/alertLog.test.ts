import { range } from 'es-toolkit';
import { addToAlertLog, ALERT_LOG_LIMIT, createAlertLog, isLogged } from './alertLog';

test('entries that a full log evicts still count as handled', () => {
  const entries = range(1, ALERT_LOG_LIMIT + 100).map(at => ({ id: `event-${at}`, at }));
  const log = addToAlertLog(createAlertLog([]), entries);
  expect(Object.keys(log.atById)).toHaveLength(ALERT_LOG_LIMIT);
  expect(entries.filter(entry => !isLogged(log, entry))).toEqual([]);
});

test('another event with the same time is new', () => {
  const log = addToAlertLog(createAlertLog([5]), [{ id: 'first', at: 9 }]);
  expect(isLogged(log, { id: 'second', at: 9 })).toBe(false);
});
