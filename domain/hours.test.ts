import fc from 'fast-check';
import { entryHoursTextField, estimateHoursTextField, formatHours, parseHours } from './hours';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

describe('parseHours', () => {
  test.each([
    ['2', 2],
    ['2.', 2],
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['1.50', 1.5],
    ['0,250', 0.25],
    ['.5', 0.5],
    [',75', 0.75],
    ['1:30', 1.5],
    ['01:30 h', 1.5],
    [':45', 0.75],
    ['1h 30m', 1.5],
    ['1h30', 1.5],
    ['1 Hour 15 Minutes', 1.25],
    ['1,5 hrs', 1.5],
    ['90m', 1.5],
    [' 90\u00a0MIN\n', 1.5],
    ['１．５', 1.5],
  ])('reads %j as %d', (text, hours) => {
    expect(parseHours(text)).toEqual({ ok: true, hours });
  });

  test.each([
    ['1.3', 'Try 1.25 or 1.5.'],
    ['1.30', 'Try 1.25 or 1.5.'],
    ['1:50', 'Try 1.75 or 2.'],
    ['20m', 'Try 0.25 or 0.5.'],
    ['5m', 'Try 0.25.'],
  ])('names the nearest valid values to %j', (text, suggestion) => {
    expect(parseHours(text).message).toBe(`Hours go in steps of 0.25. ${suggestion}`);
  });

  test.each(['1,500', '1.000', '2,250 h', '1 30', '1:5'])('refuses %j as ambiguous', text => {
    expect(parseHours(text).message).toContain(`“${text}” can be read in two ways`);
  });

  test.each(['', '.', 'h', 'two', '-1', '1e1', '0x10', '1.2.5', '1:75', '1h 75m', '2d', '1½'])(
    'shows the accepted forms for %j',
    text => {
      expect(parseHours(text).message).toBe('Enter hours like 1.5, 1:30 or 1h 30m.');
    },
  );

  test('reads every form of a quarter-hour value as the same hours', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 40_000 }), quarterCount => {
        const hours = quarterCount / 4;
        const minutes = (quarterCount % 4) * 15;
        const texts = [
          `${hours}`,
          `${hours}`.replace('.', ','),
          `${Math.floor(hours)}:${`${minutes}`.padStart(2, '0')}`,
          `${Math.floor(hours)}h ${minutes}m`,
          `${quarterCount * 15}m`,
          formatHours(hours),
        ];
        expect(texts.map(parseHours)).toEqual(texts.map(() => ({ ok: true, hours })));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never rounds minutes that are off the quarter hour', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1440 }), minutes => {
        expect(parseHours(`${minutes}m`).ok).toBe(minutes % 15 === 0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns a message or whole quarters for any text', () => {
    const unit = fc.constantFrom(...'0123459.,: hm-');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 6 }), text => {
        const result = parseHours(text);
        const isValid = result.ok
          ? Number.isInteger(result.hours * 4)
          : !/NaN/.test(result.message);
        expect(isValid).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('entryHoursTextField', () => {
  test('outputs hours', () => {
    expect(entryHoursTextField.parse('1,5')).toBe(1.5);
  });

  test.each([
    ['0', 'Enter at least 0.25 hours.'],
    ['24.25', 'Enter at most 24 hours.'],
    ['1.3', 'Hours go in steps of 0.25. Try 1.25 or 1.5.'],
  ])('refuses %j with one message', (text, message) => {
    expect(entryHoursTextField.safeParse(text).error.issues).toMatchObject([{ message }]);
  });
});

describe('estimateHoursTextField', () => {
  test('reads blank text as no estimate', () => {
    expect(estimateHoursTextField.parse('  ')).toBeNull();
  });

  test('accepts more than a day', () => {
    expect(estimateHoursTextField.parse('40h')).toBe(40);
  });
});
