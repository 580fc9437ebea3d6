import { commentCollection } from '@crosspaws/domain/posts/comment';
import { postCollection } from '@crosspaws/domain/posts/post';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, getDocumentRef } from '../core/firestore';

export function getPostRef(db: Firestore, postId: string) {
  return getDocumentRef(db, postCollection, postId);
}

export function getCommentRef(db: Firestore, commentId: string) {
  return getDocumentRef(db, commentCollection, commentId);
}

export function queryPosts(db: Firestore, field: 'authorId' | 'circleId', id: string) {
  return getCollection(db, postCollection).where(field, '==', id);
}

export function queryComments(db: Firestore, field: 'authorId' | 'postId', id: string) {
  return getCollection(db, commentCollection).where(field, '==', id);
}
