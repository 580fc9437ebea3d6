import type { PushSender } from '@crosspaws/functions/core/services';
import { fetchOrThrow } from './dev-server-client';

const REJECTED_TOKEN_PREFIX = 'rejected-';

/** Appends each push to the dev server's log, where dev apps and tests read it. */
export function createFakePushSender(devServerUrl: string): PushSender {
  return {
    async send(token, title, body, data) {
      if (token.value.startsWith(REJECTED_TOKEN_PREFIX)) return 'token-rejected';
      await fetchOrThrow(`${devServerUrl}/pushes`, {
        method: 'POST',
        body: JSON.stringify({ token, title, body, data }),
      });
      return 'sent';
    },
  };
}
