export type Unsubscribe = () => void;

export interface Lifecycle {
  /** Android also reports the background under a system prompt, the share sheet or the file picker. */
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
