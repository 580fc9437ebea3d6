import { buildItemChange, getChanges, type Changes } from '@crosspaws/domain/core/changes';
import {
  cancelPlannedWalkContract,
  createPlannedWalkContract,
  declineWalkInvitationContract,
  plannedWalkCollection,
  setWalkInvitationContract,
  setWalkParticipationContract,
  updatePlannedWalkContract,
  type PlannedWalk,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { omit } from 'es-toolkit/object';
import { getServerNow } from '../clock/server-clock';
import {
  getDerivedChanges,
  predictDerivedFields,
  toPlaceInput,
} from '../gatherings/gathering-form';
import { formatPlaceName } from '../gatherings/gathering-place';
import { i18n } from '../i18n/i18n';
import { buildCallWrite, describeCreation, describeUpdate, type Write } from '../offline/write';
import type { WalkFormValues } from './planned-walk-form';

function describeChange(
  walk: PlannedWalk,
  action: 'cancel' | 'join' | 'leave' | 'invitation',
  fields: Changes<PlannedWalk>,
) {
  return {
    title: i18n.t(`writes.${action}`, { ns: 'planned-walks', place: formatPlaceName(walk) }),
    optimisticUpdates: [describeUpdate(plannedWalkCollection, walk.id, fields)],
  };
}

function getSaveOptions({ place, note }: WalkFormValues) {
  return { title: i18n.t('writes.save', { ns: 'planned-walks', place: place.name }), text: note };
}

export function buildWalkCreation(
  { id, hostId }: Pick<PlannedWalk, 'id' | 'hostId'>,
  values: WalkFormValues,
): Write {
  const { place, ...details } = values;
  const creation = describeCreation(plannedWalkCollection, {
    ...details,
    ...predictDerivedFields(values),
    id,
    hostId,
    createdAt: getServerNow(),
    status: 'planned',
    participantIds: [hostId],
    inviteeIds: [],
    viewerIds: [hostId],
  });
  return buildCallWrite(
    createPlannedWalkContract,
    { ...details, id, place: toPlaceInput(place) },
    { ...getSaveOptions(values), optimisticUpdates: [creation] },
  );
}

export function buildWalkUpdate(initialWalk: PlannedWalk, values: WalkFormValues): Write {
  const { id } = initialWalk;
  const changes = getChanges(initialWalk, omit(values, ['place']));
  const { placeChange, derivedChanges } = getDerivedChanges(initialWalk, values);
  const update = describeUpdate(plannedWalkCollection, id, { ...changes, ...derivedChanges });
  return buildCallWrite(
    updatePlannedWalkContract,
    { id, changes: { ...changes, ...placeChange } },
    { ...getSaveOptions(values), optimisticUpdates: [update] },
  );
}

export function buildWalkCancellation(walk: PlannedWalk): Write {
  const options = describeChange(walk, 'cancel', { status: 'cancelled' });
  return buildCallWrite(cancelPlannedWalkContract, { walkId: walk.id }, options);
}

export function buildParticipationChange(walk: PlannedWalk, uid: string, isGoing: boolean): Write {
  const options = describeChange(walk, isGoing ? 'join' : 'leave', {
    participantIds: buildItemChange(uid, isGoing),
    inviteeIds: buildItemChange(uid, false),
  });
  return buildCallWrite(setWalkParticipationContract, { walkId: walk.id, isGoing }, options);
}

export function buildInvitationDecline(walk: PlannedWalk, uid: string): Write {
  const options = describeChange(walk, 'leave', { inviteeIds: buildItemChange(uid, false) });
  return buildCallWrite(declineWalkInvitationContract, { walkId: walk.id }, options);
}

export function buildInvitationChange(
  walk: PlannedWalk,
  friendId: string,
  isInvited: boolean,
): Write {
  const options = describeChange(walk, 'invitation', {
    inviteeIds: buildItemChange(friendId, isInvited),
  });
  return buildCallWrite(
    setWalkInvitationContract,
    { walkId: walk.id, friendId, isInvited },
    options,
  );
}
