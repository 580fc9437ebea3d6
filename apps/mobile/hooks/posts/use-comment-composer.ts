import type { PostComment } from '@crosspaws/domain/posts/comment';
import type { Post } from '@crosspaws/domain/posts/post';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { getServerNow } from '../../lib/clock/server-clock';
import { buildCommentCreation, buildCommentUpdate } from '../../lib/posts/post-writes';
import { useAction } from '../core/use-action';
import { useDraft } from '../core/use-draft';
import { useSession } from '../core/use-session';

export function useCommentComposer({ id: postId, circleId }: Post) {
  const { uid, outbox } = useSession();
  const { runAction } = useAction();
  const [editedComment, setEditedComment] = useState<PostComment | null>(null);

  async function enqueueComment(text: string): Promise<boolean> {
    const write = editedComment
      ? buildCommentUpdate(editedComment, text)
      : buildCommentCreation({
          id: randomUUID(),
          postId,
          circleId,
          authorId: uid,
          text,
          isEdited: false,
          createdAt: getServerNow(),
        });
    Keyboard.dismiss();
    const isQueued = await runAction(() => outbox.enqueueWrite(write));
    if (isQueued) setEditedComment(null);
    return isQueued;
  }

  // Separate drafts, so that an edit does not overwrite an unsent comment.
  const newDraft = useDraft(`post/${postId}`, enqueueComment);
  const editDraft = useDraft(`post/${postId}/edit`, enqueueComment);

  function startEditing(comment: PostComment): void {
    editDraft.setDraft(comment.text);
    setEditedComment(comment);
  }

  return {
    ...(editedComment ? editDraft : newDraft),
    isEditing: editedComment !== null,
    startEditing,
    stopEditing: () => setEditedComment(null),
  };
}
