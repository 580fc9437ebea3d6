import { getHelperState } from './sit-state';

test.each([
  ['open', undefined, 'open'],
  ['matched', undefined, 'matched'],
  ['open', 'offered', 'offered'],
  ['matched', 'offered', 'notChosen'],
  ['matched', 'accepted', 'accepted'],
  ['open', 'unconfirmed', 'unconfirmed'],
  ['closed', 'accepted', 'closed'],
] as const)(
  'maps request status %s with offer status %s to %s',
  (requestStatus, offerStatus, expected) => {
    expect(getHelperState(requestStatus, offerStatus)).toBe(expected);
  },
);
