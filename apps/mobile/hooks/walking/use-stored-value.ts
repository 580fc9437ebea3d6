import { useEffect, useState } from 'react';
import type { UserContext } from '../../lib/offline/user-context';
import { useSession } from '../core/use-session';

/** Reads a `defineStoredValue` once. Undefined while it loads, and null when nothing is stored. */
export function useStoredValue<T>({
  readValue,
}: {
  readValue: (context: UserContext) => Promise<T | null>;
}) {
  const session = useSession();
  const [value, setValue] = useState<T | null>();
  useEffect(() => {
    void readValue(session).then(setValue);
  }, [session, readValue]);
  return value;
}
