export interface ClockService {
  getNow(): Date;
  /** The device's IANA time zone. */
  getTimeZone(): string;
  /**
   * Calls `listener` at the start of every minute in the foreground, and on return to the
   * foreground. Returns the function that unsubscribes.
   */
  subscribe(listener: () => void): () => void;
}
