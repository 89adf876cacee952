/** Returns the UTC timestamp of a local 'YYYY-MM-DDTHH:mm'. */
export function toTimestamp(localDateTime) {
  return new Date(localDateTime).toISOString();
}

/** Sets the clock to a local 'YYYY-MM-DDTHH:mm' without running any timer. */
export function setNow(localDateTime) {
  jest.setSystemTime(new Date(localDateTime));
}
