import {
  createCommentContract,
  deleteCommentContract,
  updateCommentContract,
} from '@crosspaws/domain/posts/comment';
import {
  createPostContract,
  deletePostContract,
  postCollection,
  updatePostContract,
  type Post,
} from '@crosspaws/domain/posts/post';
import { createWriteTrigger, type DocumentChange } from '../core/background';
import { createCallable } from '../core/callable';
import type { ServerContext } from '../core/context';
import type { ServicesProvider } from '../core/services';
import { removeReplacedMedia } from '../media/document-media';
import { deleteComment } from './remove-comment';
import { deletePost } from './remove-post';
import { createComment, updateComment } from './save-comment';
import { createPost, updatePost } from './save-post';

function removePostFile(context: ServerContext, change: DocumentChange<Post>): Promise<void> {
  return removeReplacedMedia(context, postCollection, change, (post) => ({
    ownerId: post.authorId,
    urls: [post.photoUrl],
  }));
}

export function createPostFunctions(getServices: ServicesProvider) {
  return {
    createPost: createCallable(getServices, createPostContract, createPost),
    updatePost: createCallable(getServices, updatePostContract, updatePost),
    deletePost: createCallable(getServices, deletePostContract, deletePost),
    createComment: createCallable(getServices, createCommentContract, createComment),
    updateComment: createCallable(getServices, updateCommentContract, updateComment),
    deleteComment: createCallable(getServices, deleteCommentContract, deleteComment),
    removePostFile: createWriteTrigger(getServices, postCollection, removePostFile),
  };
}
