import type { StoredDocument } from '@crosspaws/domain/core/collection';
import { pointSchema } from '@crosspaws/domain/geo/point';
import { isInArea, type Area } from '@crosspaws/domain/geo/tiles';
import { orderBy } from 'es-toolkit/array/orderBy';
import type { Filter, ListQuery } from '../firebase/live-query';

function matchesFilter<T>(document: T, [field, operator, value]: Filter<T>): boolean {
  const fieldValue: unknown = document[field];
  const isOrdered = typeof fieldValue === 'string' || typeof fieldValue === 'number';
  switch (operator) {
    case '==':
      return fieldValue === value;
    case 'array-contains':
      return Array.isArray(fieldValue) && fieldValue.includes(value);
    case '>=':
      return isOrdered && fieldValue >= value;
    case '<=':
      return isOrdered && fieldValue <= value;
  }
}

function matchesAreas(document: StoredDocument, areas: Area[] | undefined): boolean {
  if (!areas) return true;
  const point = pointSchema.parse(document);
  return areas.some((area) => isInArea(point, area));
}

/**
 * Filters and sorts on the client. This trims a tile query to its exact areas, and puts unsent and
 * persisted documents where the server would.
 */
export function evaluateQuery<T extends StoredDocument, Item extends T>(
  query: ListQuery<T>,
  documents: Item[],
): Item[] {
  const matches = documents.filter(
    (document) =>
      query.filters.every((filter) => matchesFilter<T>(document, filter)) &&
      matchesAreas(document, query.areas),
  );
  if (!query.orderBy) return matches;
  const [field, direction] = query.orderBy;
  return orderBy(matches, [field], [direction]);
}
