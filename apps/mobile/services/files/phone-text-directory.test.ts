import { openPhoneTextDirectory } from './phone-text-directory';

test('reads a written file', async () => {
  await openPhoneTextDirectory('tracks/ana').writeText('walk.json', '[1]');

  expect(await openPhoneTextDirectory('tracks/ana').readText('walk.json')).toBe('[1]');
});

test('reads null from an absent directory', async () => {
  expect(await openPhoneTextDirectory('tracks/absent').readText('walk.json')).toBeNull();
});

test('removes only its own directory', async () => {
  const [first, second] = ['tracks/first', 'tracks/second'].map(openPhoneTextDirectory);
  await first.writeText('walk.json', '[]');
  await second.writeText('walk.json', '[]');

  await first.removeDirectory();

  expect([await first.listNames(), await second.listNames()]).toEqual([[], ['walk.json']]);
});
