import { renderHook } from '@testing-library/react-native';
import { indexReports } from '../../lib/moderation/hidden-content';
import { useHiddenContentStore } from '../../stores/hidden-content-store';
import { useInboxNotifications } from './use-notification-lists';

jest.mock('../core/use-session', () => ({ useSession: () => ({ uid: 'ana' }) }));
jest.mock('../core/use-live-list', () => ({
  useLiveList: () => ({
    items: [
      { id: 'later', target: { id: 'reported' }, createdAt: 3 },
      { id: 'earlier', target: { id: 'reported' }, createdAt: 1 },
      { id: 'unrelated', target: { id: 'other' }, createdAt: 1 },
    ],
  }),
}));

test('a report hides only the earlier notifications of its content', () => {
  const target = { ownerId: 'pablo', collectionPath: 'events', documentId: 'reported' };
  useHiddenContentStore.setState({
    reports: indexReports([{ ...target, id: 'report', reporterId: 'ana', createdAt: 2 }]),
  });

  const { result } = renderHook(useInboxNotifications);

  expect(result.current.items.map(({ id }) => id)).toEqual(['later', 'unrelated']);
});
