import { HOUR_MS } from '@crosspaws/domain/core/time';
import { mailNewReports } from '@crosspaws/functions/moderation/mail-reports';
import { fileReport } from '../../support/fixtures/moderation';
import { createId } from '../../support/ids';
import { isolateDatabase } from '../../support/isolated-database';
import { createTestContext } from '../../support/server-context';

isolateDatabase();

let now = Date.now();
let send: jest.Mock;
let reportId: string;

function createReport(): Promise<string> {
  return fileReport({ uid: createId() }, { uid: createId() });
}

function runJobAfter(delayMs: number): Promise<void> {
  now += delayMs;
  return mailNewReports(createTestContext({ now, mailSender: { send } }));
}

beforeEach(async () => {
  send = jest.fn();
  reportId = await createReport();
  await runJobAfter(HOUR_MS);
});

test('mails a new report to the configured address', () => {
  expect(send.mock.calls).toMatchObject([
    [{ to: 'operator@example.com', text: expect.stringContaining(reportId) }],
  ]);
});

test('mails a report once', async () => {
  await runJobAfter(HOUR_MS);

  expect(send).toHaveBeenCalledTimes(1);
});

test('postpones a report that arrives past the rate limit', async () => {
  const laterReportId = await createReport();

  await runJobAfter(0);
  expect(send).toHaveBeenCalledTimes(1);

  await runJobAfter(HOUR_MS);
  expect(send.mock.lastCall).toMatchObject([{ text: expect.stringContaining(laterReportId) }]);
});

test('repeats a mail that failed', async () => {
  await createReport();
  send.mockRejectedValueOnce(new Error('SMTP unreachable'));
  await expect(runJobAfter(HOUR_MS)).rejects.toThrow('SMTP unreachable');

  await runJobAfter(HOUR_MS);

  expect(send).toHaveBeenCalledTimes(3);
});
