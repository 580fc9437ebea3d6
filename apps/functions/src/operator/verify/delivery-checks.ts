import type { ServerContext } from '../../core/context';
import type { PushSender, PushToken } from '../../core/services';
import { fetchStatus } from './fetch-status';

/** Well formed for APNs, but issued to no device. */
const UNKNOWN_TOKEN = '0'.repeat(64);

export async function checkMail({ mailSender, operatorEmail }: ServerContext): Promise<string[]> {
  await mailSender.send({
    to: operatorEmail,
    subject: 'Crosspaws deployment check',
    text: 'The mail settings work. Sign-in codes and abuse reports are sent the same way.',
  });
  return [];
}

export async function checkGatewayAccess(pushGatewayUrl: string): Promise<string[]> {
  const status = await fetchStatus(pushGatewayUrl, {
    method: 'POST',
    body: JSON.stringify({ notifications: [] }),
  });
  if (status === 401 || status === 403) return [];
  return [`A request without PUSH_GATEWAY_TOKEN gets status ${status}; expected 401 or 403.`];
}

/** Only APNs or FCM can reject a token, so a rejection shows that the gateway reaches them. */
export async function checkPushDelivery(
  pushSender: PushSender,
  platform: PushToken['platform'],
): Promise<string[]> {
  const result = await pushSender.send(
    { value: UNKNOWN_TOKEN, platform },
    'Crosspaws',
    'Deployment check',
    {},
  );
  if (result === 'token-rejected') return [];
  return ['The gateway reports success for an unknown token. Set core.sync to true.'];
}
