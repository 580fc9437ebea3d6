import { z } from 'zod';
import { getDevServerUrl, type BackendAddresses } from './addresses';

export const pushSchema = z.object({
  token: z.object({ value: z.string(), platform: z.enum(['ios', 'android']) }),
  title: z.string(),
  body: z.string(),
  data: z.record(z.string(), z.string()),
});

const sentPushSchema = pushSchema.extend({ id: z.number(), sentAt: z.number() });
const sentMailSchema = z.object({ to: z.string(), subject: z.string(), text: z.string() });

export type SentPush = z.infer<typeof sentPushSchema>;
export type SentMail = z.infer<typeof sentMailSchema>;

/** `fetch` that throws on an HTTP error status. */
export async function fetchOrThrow(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${init?.method ?? 'GET'} ${url} returned ${response.status}`);
  return response;
}

/** The logged pushes, oldest first. `after` is the id of the last push already seen. */
export async function listPushes(
  addresses: BackendAddresses,
  { token = '', after = 0 }: { token?: string; after?: number } = {},
): Promise<SentPush[]> {
  const query = `token=${encodeURIComponent(token)}&after=${after}`;
  const response = await fetchOrThrow(`${getDevServerUrl(addresses)}/pushes?${query}`);
  return z.array(sentPushSchema).parse(await response.json());
}

/** The mails received for the address `to`, oldest first. */
export async function listMails(addresses: BackendAddresses, to: string): Promise<SentMail[]> {
  const query = `to=${encodeURIComponent(to)}`;
  const response = await fetchOrThrow(`${getDevServerUrl(addresses)}/mails?${query}`);
  return z.array(sentMailSchema).parse(await response.json());
}
