import { deleteCommentContract, saveCommentContract } from '@crosspaws/domain/posts/comment';
import {
  deletePostContract,
  postCollection,
  savePostContract,
  type Post,
} from '@crosspaws/domain/posts/post';
import { createWriteTrigger, type DocumentChange } from '../core/background';
import { createCallable } from '../core/callable';
import type { ServerContext } from '../core/context';
import type { ServicesProvider } from '../core/services';
import { removeReplacedMedia } from '../media/document-media';
import { deleteComment } from './remove-comment';
import { deletePost } from './remove-post';
import { saveComment } from './save-comment';
import { savePost } from './save-post';

function removePostFile(context: ServerContext, change: DocumentChange<Post>): Promise<void> {
  return removeReplacedMedia(context, postCollection, change, (post) => ({
    ownerId: post.authorId,
    urls: [post.photoUrl],
  }));
}

export function createPostFunctions(getServices: ServicesProvider) {
  return {
    savePost: createCallable(getServices, savePostContract, savePost),
    deletePost: createCallable(getServices, deletePostContract, deletePost),
    saveComment: createCallable(getServices, saveCommentContract, saveComment),
    deleteComment: createCallable(getServices, deleteCommentContract, deleteComment),
    removePostFile: createWriteTrigger(getServices, postCollection, removePostFile),
  };
}
