export interface Clocks {
  /** Milliseconds since boot. Counts through sleep and never steps. */
  getMonotonicMs(): number;
  /** Changes exactly when the origin of `getMonotonicMs` does. */
  getBootId(): string;
  /** Milliseconds since the Unix epoch. Steps with network time and with the user's edits. */
  getUtcMs(): number;
  /** Local time minus UTC, now. */
  getUtcOffsetMs(): number;
  /**
   * Added to a frame callback's `timestamp`, gives the monotonic time at which that frame is
   * presented. Frame timestamps stop during sleep, so the value changes after each sleep.
   */
  getFrameTimestampOffsetMs(): number;
  /** Longest delay from a state change on the JS thread to its presentation. */
  getDisplayLatencyMs(): number;
}
