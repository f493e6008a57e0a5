export function useAskForPush(): () => void {
  return () => {};
}
