import {
  cancelPlannedWalkContract,
  plannedWalkCollection,
  savePlannedWalkContract,
  setWalkInvitationContract,
  setWalkParticipationContract,
  type PlannedWalk,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { union, without } from 'es-toolkit/array';
import { predictDerivedFields, toPlaceInput } from '../gatherings/gathering-form';
import { formatPlaceName } from '../gatherings/gathering-place';
import { i18n } from '../i18n/i18n';
import { buildCallWrite, describeCreation, describeUpdate, type Write } from '../offline/write';
import type { WalkFormValues } from './planned-walk-form';

function describeChange(
  walk: PlannedWalk,
  action: 'cancel' | 'join' | 'leave' | 'invitation',
  fields: Partial<PlannedWalk>,
) {
  return {
    title: i18n.t(`writes.${action}`, { ns: 'planned-walks', place: formatPlaceName(walk) }),
    optimisticUpdates: [describeUpdate(plannedWalkCollection, walk.id, fields)],
  };
}

export function buildWalkSave(
  { id, hostId }: Pick<PlannedWalk, 'id' | 'hostId'>,
  values: WalkFormValues,
  savedWalk: PlannedWalk | null,
): Write {
  const { place, ...details } = values;
  const fields = { ...details, ...predictDerivedFields(values, savedWalk) };
  const optimisticUpdate = savedWalk
    ? describeUpdate(plannedWalkCollection, id, fields)
    : describeCreation(plannedWalkCollection, {
        ...fields,
        id,
        hostId,
        createdAt: Date.now(),
        status: 'planned',
        participantIds: [hostId],
        inviteeIds: [],
        viewerIds: [hostId],
      });
  return buildCallWrite(
    savePlannedWalkContract,
    { ...details, id, place: toPlaceInput(place) },
    {
      title: i18n.t('writes.save', { ns: 'planned-walks', place: place.name }),
      text: details.note,
      optimisticUpdates: [optimisticUpdate],
    },
  );
}

export function buildWalkCancellation(walk: PlannedWalk): Write {
  const options = describeChange(walk, 'cancel', { status: 'cancelled' });
  return buildCallWrite(cancelPlannedWalkContract, { walkId: walk.id }, options);
}

export function buildParticipationChange(walk: PlannedWalk, uid: string, isGoing: boolean): Write {
  const options = describeChange(walk, isGoing ? 'join' : 'leave', {
    participantIds: isGoing ? union(walk.participantIds, [uid]) : without(walk.participantIds, uid),
    inviteeIds: without(walk.inviteeIds, uid),
  });
  return buildCallWrite(setWalkParticipationContract, { walkId: walk.id, isGoing }, options);
}

export function buildInvitationChange(
  walk: PlannedWalk,
  friendId: string,
  isInvited: boolean,
): Write {
  const options = describeChange(walk, 'invitation', {
    inviteeIds: isInvited ? union(walk.inviteeIds, [friendId]) : without(walk.inviteeIds, friendId),
  });
  return buildCallWrite(
    setWalkInvitationContract,
    { walkId: walk.id, friendId, isInvited },
    options,
  );
}
