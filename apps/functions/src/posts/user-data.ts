import { commentCollection } from '@crosspaws/domain/posts/comment';
import { postCollection } from '@crosspaws/domain/posts/post';
import { forEachMatch, queryByField } from '../core/firestore';
import { exportMatches, type UserDataHandler } from '../core/user-data';
import { removeComment } from './remove-comment';
import { removePost } from './remove-post';

export const postsUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    return {
      posts: await exportMatches(queryByField(db, postCollection, 'authorId', uid)),
      comments: await exportMatches(queryByField(db, commentCollection, 'authorId', uid)),
    };
  },

  async deleteData(context, uid) {
    const posts = queryByField(context.db, postCollection, 'authorId', uid);
    const comments = queryByField(context.db, commentCollection, 'authorId', uid);
    await forEachMatch(posts, ({ id }) => removePost(context, id));
    await forEachMatch(comments, ({ id }) => removeComment(context, id));
  },
};
