import { getWalkConversationId, parseConversationId } from './conversation';

describe('parseConversationId', () => {
  test('finds the other member of a pair', () => {
    expect(parseConversationId('ana_bruno', 'bruno')).toEqual({ type: 'direct', otherUid: 'ana' });
  });

  test("finds the walk of a walk's chat", () => {
    expect(parseConversationId(getWalkConversationId('sunset'), 'ana')).toEqual({
      type: 'walk',
      walkId: 'sunset',
    });
  });

  test.each(['bruno_carla', 'bruno_ana', 'ana_ana', 'ana', 'ana_bruno_carla', ''])(
    'returns null for "%s"',
    (conversationId) => {
      expect(parseConversationId(conversationId, 'ana')).toBeNull();
    },
  );
});
