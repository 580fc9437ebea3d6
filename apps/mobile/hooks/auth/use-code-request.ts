import { useState } from 'react';
import { sendSignInCode } from '../../lib/auth/code-auth';
import { useAction } from '../core/use-action';
import { useServices } from '../core/use-services';

/** Mails a code to a known address. A failure is shown in a dialog. */
export function useCodeRequest(email: string) {
  const { firebase } = useServices();
  const { runAction, isRunning } = useAction();
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function requestCode(): Promise<boolean> {
    const isSent = await runAction(() => sendSignInCode(firebase, email));
    setIsCodeSent(isSent);
    return isSent;
  }

  return { requestCode, isRequesting: isRunning, isCodeSent };
}
