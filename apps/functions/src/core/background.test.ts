import { serveScheduledJobs } from './background';

const EVENT = { scheduleTime: '2027-01-08T09:00:00Z' };

test('runs only the jobs of its schedule', async () => {
  const runJob = jest.fn().mockResolvedValue(undefined);

  await serveScheduledJobs('every 1 minutes', [{ schedule: 'every 60 minutes', runJob }]).run(
    EVENT,
  );

  expect(runJob).not.toHaveBeenCalled();
});

test('runs the other jobs before it reports a failure', async () => {
  const schedule = 'every 1 minutes';
  const runJob = jest.fn().mockResolvedValue(undefined);
  const jobs = serveScheduledJobs(schedule, [
    { schedule, runJob: () => Promise.reject(new Error('Gateway unreachable')) },
    { schedule, runJob },
  ]);

  await expect(jobs.run(EVENT)).rejects.toThrow('1 of 2 jobs failed');

  expect(runJob).toHaveBeenCalledTimes(1);
});
