import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import { getCollection } from '@crosspaws/functions/core/firestore';
import { deleteApp, getApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { connectAdmin } from '../../dev/backend/admin';
import { backendAddresses } from './backend-addresses';
import { addTeardown } from './teardown';

connectAdmin(backendAddresses);
addTeardown(async () => {
  await getFirestore().terminate();
  await deleteApp(getApp());
});

export function getAdminDb(): Firestore {
  return getFirestore();
}

export function getAdminAuth(): Auth {
  return getAuth();
}

export async function readDocument<T extends StoredDocument>(
  collection: Collection<T>,
  id: string,
): Promise<T | undefined> {
  const snapshot = await getCollection(getAdminDb(), collection).doc(id).get();
  return snapshot.data();
}

export async function writeDocument<T extends StoredDocument>(
  collection: Collection<T>,
  document: NoInfer<T>,
): Promise<void> {
  await getCollection(getAdminDb(), collection).doc(document.id).set(document);
}
