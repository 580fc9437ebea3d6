import { commentCollection, type PostComment } from '@crosspaws/domain/posts/comment';
import { renderHook } from '@testing-library/react-native';
import '../../lib/i18n/i18n';
import { useHiddenContentStore } from '../../stores/hidden-content-store';
import { useModeratedItems } from './use-moderated-items';

jest.mock('../moderation/use-own-blocks', () => ({
  useOwnBlocks: () => ({ items: [{ blockedId: 'blocked' }] }),
}));

function listTexts(authorId: string, canModerate: boolean): string[] {
  const comment: PostComment = {
    id: 'comment',
    postId: 'post',
    circleId: null,
    authorId,
    text: 'Hello',
    isEdited: false,
    createdAt: 1,
  };
  useHiddenContentStore.setState({ blockedUids: new Set(['blocked', 'blocker']) });
  const { result } = renderHook(() => useModeratedItems(commentCollection, [comment], canModerate));
  return result.current.map(({ text }) => text);
}

test.each(['blocked', 'blocker'])('a reader sees no comment of the %s owner', (authorId) => {
  expect(listTexts(authorId, false)).toEqual([]);
});

test('a moderator reads the comment of an owner who blocked them', () => {
  expect(listTexts('blocker', true)).toEqual(['Hello']);
});

test('a moderator sees a placeholder for an owner whom they blocked', () => {
  expect(listTexts('blocked', true)).toEqual([expect.stringMatching(/^Hidden/)]);
});
