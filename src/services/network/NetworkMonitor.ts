export type NetworkMonitor = {
  /**
   * Calls `listener` with the current state and on each change; returns the unsubscribe function.
   * The state is a hint for retries and notices. It never prevents a request, because it can be stale.
   */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
};
