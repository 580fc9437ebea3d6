import { applyChanges, buildItemChange, getChanges } from '@crosspaws/domain/core/changes';
import { buildInvitation, invitationCollection } from '@crosspaws/domain/planned-walks/invitation';
import {
  cancelPlannedWalkContract,
  createPlannedWalkContract,
  declineWalkInvitationContract,
  plannedWalkCollection,
  setWalkInvitationContract,
  setWalkParticipationContract,
  updatePlannedWalkContract,
  walkSummaryCollection,
  type PlannedWalk,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { omit } from 'es-toolkit/object/omit';
import { getServerNow } from '../clock/server-clock';
import {
  getDerivedChanges,
  predictDerivedFields,
  toPlaceInput,
} from '../gatherings/gathering-form';
import { formatPlaceName } from '../gatherings/gathering-place';
import { i18n } from '../i18n/i18n';
import {
  buildCallWrite,
  describeCreation,
  describeDeletion,
  describeUpdate,
  type Change,
  type Write,
} from '../offline/write';
import type { WalkFormValues } from './planned-walk-form';

function describeChange(
  walk: PlannedWalk,
  action: 'cancel' | 'join' | 'leave' | 'invitation',
  optimisticUpdates: Change[],
) {
  return {
    title: i18n.t(`writes.${action}`, { ns: 'planned-walks', place: formatPlaceName(walk) }),
    optimisticUpdates,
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
    unnamedGuestCount: 0,
    dogIdsByGuestId: {},
    remindAt: null,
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
  const options = describeChange(walk, 'cancel', [
    describeUpdate(plannedWalkCollection, walk.id, { status: 'cancelled' }),
  ]);
  return buildCallWrite(cancelPlannedWalkContract, { walkId: walk.id }, options);
}

/** Joins the walk with `dogIds`, or changes the dogs of a guest who has joined. */
export function buildWalkJoin(walk: PlannedWalk, uid: string, dogIds: string[]): Write {
  const changes = {
    participantIds: buildItemChange(uid, true),
    dogIdsByGuestId: { ...walk.dogIdsByGuestId, [uid]: dogIds },
  };
  const options = describeChange(walk, 'join', [
    describeUpdate(plannedWalkCollection, walk.id, changes),
    // The participants' document is unreadable until the join commits, so the summary stands in.
    describeCreation(plannedWalkCollection, applyChanges(walk, changes)),
    describeDeletion(invitationCollection, buildInvitation(walk, uid).id),
  ]);
  return buildCallWrite(
    setWalkParticipationContract,
    { walkId: walk.id, isGoing: true, dogIds },
    options,
  );
}

export function buildWalkDeparture(walk: PlannedWalk, uid: string): Write {
  const options = describeChange(walk, 'leave', [
    describeUpdate(plannedWalkCollection, walk.id, { participantIds: buildItemChange(uid, false) }),
  ]);
  return buildCallWrite(setWalkParticipationContract, { walkId: walk.id, isGoing: false }, options);
}

export function buildInvitationDecline(walk: PlannedWalk, uid: string): Write {
  const deletions = [describeDeletion(invitationCollection, buildInvitation(walk, uid).id)];
  if (walk.visibility === 'private')
    deletions.push(describeDeletion(walkSummaryCollection, walk.id));
  const options = describeChange(walk, 'leave', deletions);
  return buildCallWrite(declineWalkInvitationContract, { walkId: walk.id }, options);
}

export function buildInvitationChange(
  walk: PlannedWalk,
  friendId: string,
  isInvited: boolean,
): Write {
  const invitation = buildInvitation(walk, friendId);
  const change = isInvited
    ? describeCreation(invitationCollection, invitation)
    : describeDeletion(invitationCollection, invitation.id);
  return buildCallWrite(
    setWalkInvitationContract,
    { walkId: walk.id, friendId, isInvited },
    describeChange(walk, 'invitation', [change]),
  );
}
