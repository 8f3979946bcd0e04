export interface ShareSheet {
  /** Offers `text` to other apps as a file. Resolves when the user shares or dismisses. */
  shareTextFile(fileName: string, text: string): Promise<void>;
}
