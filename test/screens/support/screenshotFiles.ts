import path from 'node:path';
import { PROJECT_ROOT } from '../../../dev/projectRoot';
import { PHONE_VIEWPORT } from '../../support/chromium';

export const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'out/screens');

export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

export const VIEWPORTS = [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT];

export const COLOR_SCHEMES = ['light', 'dark'] as const;

export function getScreenshotName(colorScheme: string, width: number): string {
  return `${colorScheme}-${width}.png`;
}
