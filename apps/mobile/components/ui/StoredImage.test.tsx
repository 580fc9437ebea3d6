import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useSessionStore } from '../../stores/session-store';
import { StoredImage } from './StoredImage';

jest.mock('../../hooks/core/use-services', () => ({
  useServices: () => ({
    mediaStore: { isStoredUrl: (url: string) => url.startsWith('https://media.test/') },
  }),
}));

function createPhoto(url: string) {
  return <StoredImage url={url} label="Rex" style={null} fallback={<Text>No photo</Text>} />;
}

function failImageLoad() {
  fireEvent(screen.getByLabelText('Rex'), 'error', { nativeEvent: { error: 'HTTP 404' } });
}

test.each(['https://media.test/rex.jpg', 'file:///outbox/rex.jpg'])('loads %s', (url) => {
  render(createPhoto(url));
  expect(screen.getByRole('img', { name: 'Rex' })).toBeOnTheScreen();
});

test('does not load a URL outside the media store', () => {
  render(createPhoto('https://other.test/rex.jpg'));
  expect(screen.queryByLabelText('Rex')).toBeNull();
});

test('shows the fallback after a load error', () => {
  render(createPhoto('https://media.test/rex.jpg'));
  failImageLoad();
  expect(screen.getByText('No photo')).toBeOnTheScreen();
});

test('retries an offline load error on reconnection', () => {
  useSessionStore.setState({ isOnline: false });
  render(createPhoto('https://media.test/rex.jpg'));
  failImageLoad();
  act(() => useSessionStore.setState({ isOnline: true }));
  expect(screen.getByLabelText('Rex')).toBeOnTheScreen();
});

test('loads a new URL after a load error', () => {
  render(createPhoto('https://media.test/rex.jpg'));
  failImageLoad();
  screen.rerender(createPhoto('https://media.test/rex-2.jpg'));
  expect(screen.getByLabelText('Rex')).toBeOnTheScreen();
});
