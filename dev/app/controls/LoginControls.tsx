import { signInWithPassword } from '@crosspaws/mobile/lib/auth/password-auth';
import type { FirebaseClient } from '@crosspaws/mobile/lib/firebase/client';
import { useSessionStore } from '@crosspaws/mobile/stores/session-store';
import { useState } from 'react';
import { TEST_LOGINS, TEST_PASSWORD, type TestLogin } from '../../seed/logins';
import { setDemoPanelOpen } from './demo-panel-store';
import { DemoButton } from './DemoButton';
import { DemoSection } from './DemoSection';

interface LoginControlsProps {
  firebase: FirebaseClient;
}

export function LoginControls({ firebase }: LoginControlsProps) {
  const uid = useSessionStore((state) => state.uid);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function selectLogin(login: TestLogin): void {
    signInWithPassword(firebase, login).then(
      () => setDemoPanelOpen(false),
      (error: unknown) => setErrorMessage(String(error)),
    );
  }

  return (
    <DemoSection title="Test logins" note={errorMessage ?? `Password: ${TEST_PASSWORD}`}>
      {TEST_LOGINS.map((login) => (
        <DemoButton
          key={login.uid}
          label={login.displayName}
          detail={`${login.email} · ${login.description}`}
          isSelected={login.uid === uid}
          onPress={() => selectLogin(login)}
        />
      ))}
    </DemoSection>
  );
}
