import { SECOND_MS } from '@crosspaws/domain/core/time';
import { getSignedInEmail } from '@crosspaws/mobile/lib/auth/auth-state';
import type { Services } from '@crosspaws/mobile/services/services';
import { useSignInStore } from '@crosspaws/mobile/stores/sign-in-store';
import { useSessionStore } from '@crosspaws/mobile/stores/session-store';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BackendAddresses } from '../../backend/addresses';
import { listMails } from '../../backend/dev-server-client';
import { DEMO_COLORS, demoTextStyles } from './demo-styles';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

interface SignInCodeChipProps {
  services: Services;
  addresses: BackendAddresses;
}

/** Reports each code that is mailed from now on. Returns the stop function. */
function watchMailedCodes(
  { services, addresses }: SignInCodeChipProps,
  onCode: (code: string) => void,
): () => void {
  let seenCount: number | undefined;

  async function pollMails(): Promise<void> {
    if (!useSessionStore.getState().isOnline) return;
    const mails = await listMails(addresses, '');
    const email = getSignedInEmail(services.firebase);
    for (const { to, subject, text } of mails.slice(seenCount ?? mails.length)) {
      const code = /code|código/.test(subject) ? /\b\d{6}\b/.exec(text)?.[0] : undefined;
      if (code && (email === '' || email === to)) onCode(code);
    }
    seenCount = mails.length;
  }

  const startPoll = () => void pollMails().catch(services.errorReporter.report);
  startPoll();
  const timer = setInterval(startPoll, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Stands in for the mail app: shows the latest code until a sign-in or a press. */
export function SignInCodeChip({ services, addresses }: SignInCodeChipProps) {
  const insets = useSafeAreaInsets();
  const [code, setCode] = useState<string | null>(null);

  useEffect(() => watchMailedCodes({ services, addresses }, setCode), [services, addresses]);
  useEffect(() => {
    return useSignInStore.subscribe((state, previousState) => {
      if (state.authTime !== previousState.authTime) setCode(null);
    });
  }, []);

  if (!code) return null;
  return (
    <Pressable
      role="button"
      aria-label={`Demo mail: ${code}`}
      style={[styles.chip, { top: insets.top }]}
      onPress={() => setCode(null)}
    >
      <Text style={demoTextStyles.label}>Demo mail: {code}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    position: 'absolute',
    right: 0,
    margin: 12,
    paddingHorizontal: 16,
    minHeight: 44,
    justifyContent: 'center',
    borderRadius: 22,
    backgroundColor: DEMO_COLORS.surface,
  },
});
