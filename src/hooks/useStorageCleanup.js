export function useStorageCleanup() {}
