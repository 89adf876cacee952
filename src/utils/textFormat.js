const EXCERPT_LENGTH = 240;

/** Returns the integer `value` with thousands separators: "50,000". */
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 task" or "3 tasks". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the truthy `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the truthy `parts` into an accessible name. */
export function joinLabels(...parts) {
  return parts.filter(Boolean).join(', ');
}

/** Returns `text` on one line, cut near `maxLength` characters at a word boundary. */
export function getExcerpt(text, maxLength = EXCERPT_LENGTH) {
  const trimmedText = text.trim();
  const excerpt = trimmedText.slice(0, maxLength).replace(/\s+/g, ' ');
  // The second alternative removes half of a divided surrogate pair.
  return trimmedText.length > maxLength
    ? `${excerpt.replace(/ \S{0,20}$|[\ud800-\udbff]$/, '')}…`
    : excerpt;
}
