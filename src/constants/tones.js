/** A tone is a palette colour with a matching tint for backgrounds. */
export const TINT_CLASSES = {
  accent: 'bg-accent-tint',
  amber: 'bg-amber-tint',
  violet: 'bg-violet-tint',
  teal: 'bg-teal-tint',
  indigo: 'bg-indigo-tint',
  brown: 'bg-brown-tint',
  foregroundMuted: 'bg-surface-alt',
};
