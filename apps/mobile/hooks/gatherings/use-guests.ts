import {
  listGuestsContract,
  type GatheringKind,
  type Guest,
} from '@crosspaws/domain/gatherings/agenda';
import type { Gathering } from '@crosspaws/domain/gatherings/gathering';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { unionBy } from 'es-toolkit/array/unionBy';
import { useTranslation } from 'react-i18next';
import { callFunction } from '../../lib/firebase/call-function';
import { useSessionStore } from '../../stores/session-store';
import { useSession } from '../core/use-session';
import { useOwnBlocks } from '../moderation/use-own-blocks';

/** Who has joined: the `namedGuests` of the document, and from the server those whom a summary omits. */
export function useGuests(kind: GatheringKind, gathering: Gathering, namedGuests: Guest[]) {
  const { t } = useTranslation('events');
  const { uid, services } = useSession();
  const isOnline = useSessionStore((state) => state.isOnline);
  const blockedIds = useOwnBlocks().items.map(({ blockedId }) => blockedId);
  const { id, unnamedGuestCount } = gathering;
  const hasUnnamedGuests = unnamedGuestCount > 0;

  const query = useQuery({
    queryKey: ['guests', kind, id, unnamedGuestCount, blockedIds],
    queryFn: () => callFunction(services.firebase, listGuestsContract, { kind, id }),
    enabled: hasUnnamedGuests && isOnline,
    placeholderData: keepPreviousData,
    retry: false,
  });
  const reply = hasUnnamedGuests ? query.data : undefined;
  // The document decides whether the user is going, because it includes their unsent writes.
  const otherGuests = reply?.guests.filter(({ ownerId }) => ownerId !== uid) ?? [];
  const guests = unionBy(otherGuests, namedGuests, ({ ownerId }) => ownerId);
  const hasBlockedGuest =
    reply?.hasBlockedGuest || guests.some(({ ownerId }) => blockedIds.includes(ownerId));

  function getStatus(): 'ready' | 'offline' | 'error' | 'loading' {
    if (!hasUnnamedGuests || reply) return 'ready';
    if (!isOnline) return 'offline';
    return query.isError && !query.isFetching ? 'error' : 'loading';
  }

  /** Undefined when the user can join without a question. */
  function getJoinConfirmation() {
    const isUnchecked = getStatus() !== 'ready' && blockedIds.length > 0;
    if (!hasBlockedGuest && !isUnchecked) return undefined;
    const reason = hasBlockedGuest ? 'blocked' : 'unchecked';
    return {
      title: t(`guestWarning.${reason}Title`),
      message: t(`guestWarning.${reason}Message`),
      confirmLabel: t('guestWarning.join'),
    };
  }

  return {
    guests,
    hasBlockedGuest,
    status: getStatus(),
    joinConfirmation: getJoinConfirmation(),
    retryLoad: () => void query.refetch(),
  };
}

export type GuestList = ReturnType<typeof useGuests>;
