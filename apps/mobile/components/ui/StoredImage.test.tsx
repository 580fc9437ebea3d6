import { CallableError } from '@crosspaws/domain/core/errors';
import { parseMediaUrl } from '@crosspaws/domain/media/media-url';
import { act, fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useSessionStore } from '../../stores/session-store';
import { StoredImage } from './StoredImage';

const PRIVATE_URL = 'https://media.test/private/ana/rex.jpg';
const fetchLocalCopy = jest.fn();
const mockServices = {
  mediaStore: {
    fetchLocalCopy,
    parseUrl: (url: string) => parseMediaUrl('https://media.test', url),
  },
};

jest.mock('../../hooks/core/use-services', () => ({ useServices: () => mockServices }));

function createPhoto(url: string) {
  return (
    <StoredImage url={url} size="small" label="Rex" style={null} fallback={<Text>No photo</Text>} />
  );
}

function failImageLoad() {
  fireEvent(screen.getByLabelText('Rex'), 'error', { nativeEvent: { error: 'HTTP 404' } });
}

test.each(['https://media.test/ana/rex.jpg', 'file:///outbox/rex.jpg'])('loads %s', (url) => {
  render(createPhoto(url));
  expect(screen.getByRole('img', { name: 'Rex' })).toBeOnTheScreen();
});

test('does not load a URL outside the media store', () => {
  render(createPhoto('https://other.test/ana/rex.jpg'));
  expect(screen.queryByLabelText('Rex')).toBeNull();
});

test('shows the fallback after a load error', () => {
  render(createPhoto('https://media.test/ana/rex.jpg'));
  failImageLoad();
  expect(screen.getByText('No photo')).toBeOnTheScreen();
});

test('retries an offline load error on reconnection', () => {
  useSessionStore.setState({ isOnline: false });
  render(createPhoto('https://media.test/ana/rex.jpg'));
  failImageLoad();
  act(() => useSessionStore.setState({ isOnline: true }));
  expect(screen.getByLabelText('Rex')).toBeOnTheScreen();
});

test('loads a new URL after a load error', () => {
  render(createPhoto('https://media.test/ana/rex.jpg'));
  failImageLoad();
  screen.rerender(createPhoto('https://media.test/ana/rex-2.jpg'));
  expect(screen.getByLabelText('Rex')).toBeOnTheScreen();
});

test('loads the thumbnail of the requested size', () => {
  render(createPhoto('https://media.test/ana/rex.jpg'));
  expect(screen.getByLabelText('Rex')).toHaveProp('source', [
    { uri: 'https://media.test/ana/rex.small.jpg' },
  ]);
});

test('loads a private photo from its local copy', async () => {
  fetchLocalCopy.mockResolvedValue('file:///cache/rex.jpg');
  await renderAsync(createPhoto(PRIVATE_URL));
  expect(screen.getByLabelText('Rex')).toHaveProp('source', [{ uri: 'file:///cache/rex.jpg' }]);
});

test('shows the fallback for a private photo that is refused', async () => {
  fetchLocalCopy.mockRejectedValue(new CallableError('not-found'));
  await renderAsync(createPhoto(PRIVATE_URL));
  expect(screen.getByText('No photo')).toBeOnTheScreen();
});

test('fetches a private photo again on reconnection', async () => {
  useSessionStore.setState({ isOnline: false });
  fetchLocalCopy
    .mockRejectedValueOnce(new CallableError('unavailable'))
    .mockResolvedValue('file:///cache/rex.jpg');
  await renderAsync(createPhoto(PRIVATE_URL));
  await act(async () => useSessionStore.setState({ isOnline: true }));
  expect(screen.getByLabelText('Rex')).toHaveProp('source', [{ uri: 'file:///cache/rex.jpg' }]);
});

test('loads a thumbnail when the full size fails', () => {
  render(<StoredImage url="https://media.test/ana/rex.jpg" size="full" label="Rex" style={null} />);
  failImageLoad();
  expect(screen.getByLabelText('Rex')).toHaveProp('source', [
    { uri: 'https://media.test/ana/rex.medium.jpg' },
  ]);
});
