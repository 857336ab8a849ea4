/** True while the app is in the foreground and unlocked. */
export function useIsContentVisible(): boolean {
  return true; // SCAFFOLD
}
