import { readFileSync } from 'node:fs';
import path from 'node:path';

export const TEST_PHOTO_SIZE = { width: 64, height: 48 };

export function readTestPhoto(): Uint8Array<ArrayBuffer> {
  return new Uint8Array(readFileSync(path.join(__dirname, 'test-photo.jpg')));
}
