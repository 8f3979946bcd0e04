export interface AppLifecycle {
  isInForeground(): boolean;
  /** Returns a function that removes `listener`. */
  addListener(listener: (isInForeground: boolean) => void): () => void;
}
