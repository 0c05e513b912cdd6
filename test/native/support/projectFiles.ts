import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../../../dev/projectRoot';

const PNG_COLOR_TYPE_RGB = 2;

export function readProjectFile(relativePath: string) {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

export function readPngHeader(relativePath: string) {
  const png = readFileSync(path.join(PROJECT_ROOT, relativePath));
  return {
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    isOpaque: png.readUInt8(25) === PNG_COLOR_TYPE_RGB,
  };
}
