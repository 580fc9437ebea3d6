import { createLogEntry } from './report-error';

const REPORT = {
  name: 'Error',
  message: 'Failed',
  stack: '',
  platform: 'ios',
  appVersion: '1.10.0',
};

test('the entry identifies the build that failed', () => {
  expect(createLogEntry(REPORT)).toMatchObject({
    severity: 'ERROR',
    message: 'Error: Failed',
    platform: 'ios',
    appVersion: '1.10.0',
  });
});

test.each(['name', 'message', 'stack'])('personal data in the %s is not logged', (field) => {
  const entry = createLogEntry({ ...REPORT, [field]: 'ana@example.com' });

  expect(JSON.stringify(entry)).not.toContain('ana@example.com');
});
