import { themes } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findUnreadablePairs(foregrounds, backgrounds) {
  return foregrounds
    .flatMap(foreground => backgrounds.map(background => [foreground, background]))
    .filter(colorPair => getContrast(colorPair) < MIN_TEXT_CONTRAST);
}

test('the check separates the greys on either side of 4.5:1 on white', () => {
  expect(findUnreadablePairs(['#767676', '#777777'], ['#FFFFFF'])).toEqual([
    ['#777777', '#FFFFFF'],
  ]);
});

describe.each(Object.values(themes))('$scheme theme', ({ colors, tones }) => {
  const surfaces = [colors.page, colors.card, colors.recessed, colors.modal, colors.raised];
  const neutralTexts = [colors.text, colors.secondary, colors.faint];
  const toneTexts = Object.values(tones).map(tone => tone.text);

  test('every text colour is readable on every surface', () => {
    expect(findUnreadablePairs([...neutralTexts, ...toneTexts], surfaces)).toEqual([]);
  });

  test.each(Object.entries(tones))('text is readable on the %s tint', (_name, tone) => {
    expect(findUnreadablePairs([tone.text, ...neutralTexts], [tone.tint])).toEqual([]);
  });

  test('onTone is readable on every filled tone', () => {
    expect(findUnreadablePairs([colors.onTone], toneTexts)).toEqual([]);
  });
});
