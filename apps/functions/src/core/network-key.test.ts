import { getNetworkKey } from './network-key';

test.each([
  ['2001:db8:1:2::1', '2001:db8:1:2:ffff:ffff:ffff:ffff'],
  ['2001:DB8::1', '2001:0db8:0:0:1::'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['malformed', undefined],
])('%s shares a key with %s', (address, otherAddress) => {
  expect(getNetworkKey(address)).toBe(getNetworkKey(otherAddress));
});

test.each([
  ['2001:db8:1:2::1', '2001:db8:1:3::1'],
  ['192.0.2.1', '192.0.2.2'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
])('%s has another key than %s', (address, otherAddress) => {
  expect(getNetworkKey(address)).not.toBe(getNetworkKey(otherAddress));
});
