export interface Connectivity {
  isOnline: () => boolean;
  /** Calls `listener` whenever `isOnline` may have changed. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}
