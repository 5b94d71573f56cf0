export type Unsubscribe = () => void;

export interface Lifecycle {
  /** False only in the background: a system prompt over the app counts as foreground. */
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
