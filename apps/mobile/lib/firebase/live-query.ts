import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import type { Area } from '@crosspaws/domain/geo/tiles';
import type { QueryClient } from '@tanstack/react-query';
import type { Services } from '../../services/services';

type Scalar = string | number | boolean | null;

export type Filter<T> =
  | [field: keyof T & string, operator: '==' | 'array-contains', value: Scalar]
  | [field: keyof T & string, operator: '>=' | '<=', value: string | number];

export interface QueryObserver<T> {
  onSnapshot: (documents: T[], isFromCache: boolean, invalidCount?: number) => void;
  onError: (error: unknown) => void;
}

export interface ListenerContext {
  uid: string;
  services: Services;
  queryCache: QueryClient;
}

interface BaseQuery<T extends StoredDocument> {
  collection: Collection<T>;
  /** When set, the latest server result persists under this key for offline starts. */
  cacheKey?: string;
  /** Keeps blocked owners' documents and reported ones, which a result omits by default. */
  includesHidden?: boolean;
}

export interface DocumentQuery<T extends StoredDocument> extends BaseQuery<T> {
  id: string;
}

/**
 * A Firestore query as plain data, so that it can also key the cache and decide which unsent
 * writes belong in its result.
 */
export interface ListQuery<T extends StoredDocument> extends BaseQuery<T> {
  filters: Filter<T>[];
  /** Restricts a located collection to these areas. Uses the query's one array filter. */
  areas?: Area[];
  orderBy?: [field: keyof T & string, direction: 'asc' | 'desc'];
  limit: number;
  /** The largest limit that the collection's rule accepts. Defaults to `MAX_LIST_LIMIT`. */
  maxLimit?: number;
  /** Replaces the Firestore query where the rules allow no list. Returns the unsubscribe function. */
  startListener?(context: ListenerContext, limit: number, observer: QueryObserver<T>): () => void;
}

export type LiveQuery<T extends StoredDocument> = DocumentQuery<T> | ListQuery<T>;
