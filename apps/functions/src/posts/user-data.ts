import { omit } from 'es-toolkit';
import { iteratePages, listData } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { queryComments, queryPosts } from './post-queries';
import { removeComment } from './remove-comment';
import { removePost } from './remove-post';

export const postsUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    const posts = listData(await queryPosts(db, 'authorId', uid).get());
    return {
      posts: posts.map((post) => omit(post, ['tileIds'])),
      comments: listData(await queryComments(db, 'authorId', uid).get()),
    };
  },

  async deleteData(context, uid) {
    for await (const page of iteratePages(queryPosts(context.db, 'authorId', uid))) {
      for (const { id } of page) await removePost(context, id);
    }
    for await (const page of iteratePages(queryComments(context.db, 'authorId', uid))) {
      for (const { id } of page) await removeComment(context, id);
    }
  },
};
