export interface Display {
  /** Overrides the screen brightness (0 to 1). Null restores the user's brightness. */
  setBrightnessOverride(brightness: number | null): void;
  /** Not reference-counted: `services/display` is the only caller. */
  setKeepAwake(isEnabled: boolean): void;
}
