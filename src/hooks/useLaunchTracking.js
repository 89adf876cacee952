export function useLaunchTracking() {}
