import { postDetailsSchema, type Post, type PostDetails } from '@crosspaws/domain/posts/post';
import { randomUUID } from 'expo-crypto';
import { getServerNow } from '../../lib/clock/server-clock';
import { buildPostCreation, buildPostUpdate } from '../../lib/posts/post-writes';
import { useOptimisticLocation } from '../circles/use-community-location';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';

/** `circleId` is the initial audience of a new post. */
export function usePostEditorViewModel(post: Post | null, circleId: string | null) {
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const location = useOptimisticLocation();

  async function savePost(details: PostDetails) {
    const write = post
      ? buildPostUpdate(post, details)
      : buildPostCreation({
          ...details,
          ...location,
          id: randomUUID(),
          authorId: uid,
          commentCount: 0,
          isEdited: false,
          createdAt: getServerNow(),
        });
    await outbox.submitWrite(write);
    navigation.goBack();
    // The feed that opened the editor does not list a post to another circle.
    if (details.circleId && details.circleId !== circleId) {
      navigation.navigate('Circle', { circleId: details.circleId });
    }
  }

  return useZodForm({
    schema: postDetailsSchema,
    defaultValues: post ?? { circleId, kind: 'news', text: '', photoUrl: null },
    onSubmit: savePost,
  });
}
