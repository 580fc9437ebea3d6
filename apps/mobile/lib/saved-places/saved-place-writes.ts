import { getChanges } from '@crosspaws/domain/core/changes';
import { toPoint } from '@crosspaws/domain/geo/point';
import {
  savedPlaceCollection,
  type PlaceDetails,
  type SavedPlace,
} from '@crosspaws/domain/saved-places/saved-place';
import { i18n } from '../i18n/i18n';
import {
  buildDocumentWrite,
  describeCreation,
  describeDeletion,
  describeUpdate,
  type Write,
} from '../offline/write';

function getSaveOptions(name: string) {
  return { title: i18n.t('writes.save', { ns: 'saved-places', name }) };
}

export function buildPlaceCreation(
  identity: Pick<SavedPlace, 'id' | 'ownerId' | 'createdAt'>,
  { name, point }: PlaceDetails,
): Write {
  const change = describeCreation(savedPlaceCollection, { ...identity, name, ...toPoint(point) });
  return buildDocumentWrite(change, getSaveOptions(name));
}

export function buildPlaceUpdate(initialPlace: SavedPlace, { name, point }: PlaceDetails): Write {
  const initialDetails = { name: initialPlace.name, point: toPoint(initialPlace) };
  const { point: changedPoint, ...changes } = getChanges(initialDetails, {
    name,
    point: toPoint(point),
  });
  const change = describeUpdate(savedPlaceCollection, initialPlace.id, {
    ...changes,
    ...changedPoint,
  });
  return buildDocumentWrite(change, getSaveOptions(name));
}

export function buildPlaceDeletion({ id, name }: SavedPlace): Write {
  return buildDocumentWrite(describeDeletion(savedPlaceCollection, id), {
    title: i18n.t('writes.delete', { ns: 'saved-places', name }),
  });
}
