import { useState } from 'react';
import { toServerTime } from '../../lib/clock/server-clock';

/** The moment at which a form opened, as the default of a time field. */
export function useDefaultTime() {
  const [openedAt] = useState(Date.now);
  const [defaultTime] = useState(() => toServerTime(openedAt));

  /** Corrects an untouched default if the app learned the server's time after the form opened. */
  function resolveTime(time: number): number {
    return time === defaultTime ? toServerTime(openedAt) : time;
  }

  return { defaultTime, resolveTime };
}
