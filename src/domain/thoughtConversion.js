import { MAX_TITLE_LENGTH } from '../constants/limits';
import { getExcerpt } from '../utils/textFormat';

const SHORTENED_TITLE_LENGTH = 80;

/** Returns a task's `{ title, notes }`. `notes` holds all of `text` unless the title does. */
export function convertThoughtText(text) {
  const trimmedText = text.trim();
  const firstLine = trimmedText.split('\n', 1)[0].trim();
  const title =
    firstLine.length > MAX_TITLE_LENGTH
      ? getExcerpt(firstLine, SHORTENED_TITLE_LENGTH)
      : firstLine;
  return { title, notes: title === trimmedText ? '' : text };
}
