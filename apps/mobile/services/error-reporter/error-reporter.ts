export interface ErrorReporter {
  /** Never throws, and can be passed as a callback. */
  report: (error: unknown) => void;
}
