import { randomUUID } from 'node:crypto';
import {
  agendaRevisionCollection,
  getAreaRevisionId,
  type AreaListKind,
} from '@crosspaws/domain/gatherings/agenda';
import type { Located } from '@crosspaws/domain/geo/tiles';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getDocumentRef } from '../core/firestore';

function writeRevision(db: Firestore, transaction: Transaction, id: string): void {
  transaction.set(getDocumentRef(db, agendaRevisionCollection, id), { id, revision: randomUUID() });
}

/** Makes the open apps of `uids` request their lists of walks and events again. */
export function invalidateAgendas(db: Firestore, transaction: Transaction, uids: string[]): void {
  for (const uid of uids) writeRevision(db, transaction, uid);
}

/** Makes the apps that show the surroundings of a place request that list again. */
export function invalidateArea(
  db: Firestore,
  transaction: Transaction,
  kind: AreaListKind,
  { tileIds: [finestTileId] }: Located,
): void {
  writeRevision(db, transaction, getAreaRevisionId(kind, finestTileId));
}
