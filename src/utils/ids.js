/** Returns a version 4 UUID. Hermes has no `crypto`, and local ids need no secrecy. */
export function createId() {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, character => {
    const digit = Math.floor(Math.random() * 16);
    return (character === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
