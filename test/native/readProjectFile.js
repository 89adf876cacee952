import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the text of the file at `relativePath`, without XML comments. */
export function readProjectFile(relativePath) {
  const filePath = path.join(__dirname, '../..', relativePath);
  return readFileSync(filePath, 'utf8').replace(/<!--.*?-->/gs, '');
}
