export function useTimerEffects() {}
