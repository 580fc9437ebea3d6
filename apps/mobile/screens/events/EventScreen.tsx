import { countAttendees, eventCollection, type EventRecord } from '@crosspaws/domain/events/event';
import { useTranslation } from 'react-i18next';
import { APPEARANCE_BY_EVENT_TYPE } from '../../components/events/event-appearance';
import { EventButtons } from '../../components/events/EventButtons';
import { EventTags } from '../../components/events/EventTags';
import { GatheringPage } from '../../components/gatherings/GatheringPage';
import { PeopleSection } from '../../components/gatherings/PeopleSection';
import { LoadStateScreen } from '../../components/offline/LoadStateScreen';
import { DestructiveRow } from '../../components/ui/DestructiveRow';
import { Notice } from '../../components/ui/Notice';
import { useEventViewModel } from '../../hooks/events/use-event-view-model';
import { useEventById } from '../../hooks/events/use-events';
import { formatAttendance } from '../../lib/gatherings/attendance-text';
import type { Synced } from '../../lib/offline/pending-changes';
import type { ScreenProps } from '../../navigation/route-params';

interface EventPageProps {
  event: Synced<EventRecord>;
}

function EventPage({ event }: EventPageProps) {
  const { t } = useTranslation(['events', 'errors']);
  const viewModel = useEventViewModel(event);
  const { guestList, status, isClosed, isHost, isAttendee } = viewModel;
  const { capacity } = event;
  const canEdit = isHost && !isClosed;

  function renderNotice() {
    if (status === 'cancelled') {
      return <Notice tone="red" icon="calendar-remove" title={t('detail.cancelled')} />;
    }
    if (status !== 'full' || isHost || isAttendee) return null;
    return (
      <Notice
        tone="amber"
        icon="account-multiple"
        title={t('errors:event-full')}
        message={t('detail.fullHint')}
      />
    );
  }

  return (
    <GatheringPage
      gathering={event}
      collectionPath={eventCollection.path}
      title={event.title}
      icon={APPEARANCE_BY_EVENT_TYPE[event.type].icon}
      tags={<EventTags event={event} />}
      notice={renderNotice()}
      hasBlockedGuest={guestList.hasBlockedGuest && !isClosed}
      footer={isClosed ? null : <EventButtons event={event} viewModel={viewModel} />}
      onEdit={canEdit ? viewModel.openEditor : undefined}
    >
      <PeopleSection title={t('people.host')} ownerIds={[event.hostId]} />
      <PeopleSection
        title={formatAttendance({ count: countAttendees(event), capacity, isClosed })}
        ownerIds={guestList.guests.map(({ ownerId }) => ownerId)}
        guestList={guestList}
      />
      {canEdit && (
        <DestructiveRow
          icon="calendar-remove"
          label={t('detail.cancel')}
          onPress={viewModel.confirmCancellation}
        />
      )}
    </GatheringPage>
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>) {
  const { t } = useTranslation('events');
  const liveEvent = useEventById(route.params.eventId);

  if (!liveEvent.document) return <LoadStateScreen title={t('title')} state={liveEvent} />;
  return <EventPage event={liveEvent.document} />;
}
