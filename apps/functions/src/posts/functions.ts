import { deleteCommentContract, saveCommentContract } from '@crosspaws/domain/posts/comment';
import { deletePostContract, savePostContract } from '@crosspaws/domain/posts/post';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { deleteComment } from './remove-comment';
import { deletePost } from './remove-post';
import { saveComment } from './save-comment';
import { savePost } from './save-post';

export function createPostFunctions(getServices: ServicesProvider) {
  return {
    savePost: createCallable(getServices, savePostContract, savePost),
    deletePost: createCallable(getServices, deletePostContract, deletePost),
    saveComment: createCallable(getServices, saveCommentContract, saveComment),
    deleteComment: createCallable(getServices, deleteCommentContract, deleteComment),
  };
}
