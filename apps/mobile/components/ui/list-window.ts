/**
 * A list's `windowSize`, in list heights. The default of 21 mounts up to 100 rows that are out of
 * view, and many rows start a listener or render with every fix.
 */
export const LIST_WINDOW_SIZE = 3;
