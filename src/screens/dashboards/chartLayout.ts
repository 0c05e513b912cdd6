export const MAX_FONT_SCALE = 1.3;

const AXIS_STEP_FACTORS = [1, 2, 3, 4, 5, 6, 8];
const DIGIT_WIDTH = 7;

/** The columns per row that spread `barCount` bars evenly over the fewest rows of `width`. */
export function getColumnCount(barCount: number, width: number, minColumnWidth: number): number {
  const maxColumnCount = Math.max(1, Math.floor(width / minColumnWidth));
  return Math.ceil(barCount / Math.ceil(barCount / maxColumnCount));
}

/** A round integer step such that `sectionCount` steps reach `maxValue`. */
export function getAxisStep(maxValue: number, sectionCount: number): number {
  const minStep = Math.max(1, maxValue / sectionCount);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * (AXIS_STEP_FACTORS.find(factor => factor * magnitude >= minStep) ?? 10);
}

/** An upper bound for the width of `text`, a number, in the charts' type at its normal scale. */
export function estimateNumberWidth(text: string): number {
  return text.length * DIGIT_WIDTH;
}
