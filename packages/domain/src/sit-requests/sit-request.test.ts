import { getIssueErrorCode } from '../core/errors';
import { createSitRequestContract, getSitStatus } from './sit-request';

const INPUT = {
  id: 'request',
  dogIds: ['dog'],
  circleId: null,
  fromDate: '2027-03-10',
  toDate: '2027-03-10',
  note: '',
};

test('accepts a request for a single day', () => {
  expect(createSitRequestContract.input.parse(INPUT)).toEqual(INPUT);
});

test('rejects a toDate before fromDate', () => {
  const result = createSitRequestContract.input.safeParse({ ...INPUT, toDate: '2027-03-09' });

  expect(result.error?.issues.map(getIssueErrorCode)).toEqual(['end-before-start']);
});

test('rejects a status in the input', () => {
  expect(createSitRequestContract.input.safeParse({ ...INPUT, status: 'matched' }).success).toBe(
    false,
  );
});

test.each([
  [999, 'open'],
  [1000, 'closed'],
])('at time %i, reports a request with endAt 1000 as %s', (now, expected) => {
  expect(getSitStatus({ status: 'open', endAt: 1000 }, now)).toBe(expected);
});
