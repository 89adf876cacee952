export function useStartFocus() {
  return () => {};
}
