import { fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';
import '../../lib/i18n/i18n';
import { PhotoViewer } from './PhotoViewer';

const URLS = range(30).map((index) => `file:///photos/${index}.jpg`);
const VIEWER_PROPS = { urls: URLS, initialIndex: 0, onClose: jest.fn() };
const mockServices = { mediaStore: { parseUrl: () => null } };

jest.mock('../../hooks/core/use-services', () => ({ useServices: () => mockServices }));

test.each([
  [false, '1 of 30'],
  [true, '1 of 30+'],
])('with hasMore %s, shows the position as "%s"', (hasMore, expectedText) => {
  render(<PhotoViewer {...VIEWER_PROPS} hasMore={hasMore} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('loads the next page at the last photo', () => {
  const onLoadMore = jest.fn();
  render(<PhotoViewer {...VIEWER_PROPS} hasMore onLoadMore={onLoadMore} />);

  fireEvent(screen.getByLabelText('Photo 1 of 30+'), 'endReached');

  expect(onLoadMore).toHaveBeenCalledTimes(1);
});
