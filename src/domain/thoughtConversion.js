import { MAX_TITLE_LENGTH } from '../constants/limits';

const SHORTENED_TITLE_LENGTH = 80;

function shortenTitle(line) {
  // Array.from splits by code point, so the cut cannot divide a surrogate pair.
  const prefix = Array.from(line).slice(0, SHORTENED_TITLE_LENGTH).join('');
  return `${prefix.replace(/\s+\S{0,20}$/, '')}…`;
}

/** Returns a task's `{ title, notes }`. `notes` holds all of `text` unless the title does. */
export function convertThoughtText(text) {
  const trimmedText = text.trim();
  const firstLine = trimmedText.split('\n', 1)[0].trim();
  const title =
    firstLine.length > MAX_TITLE_LENGTH ? shortenTitle(firstLine) : firstLine;
  return { title, notes: title === trimmedText ? '' : text };
}
