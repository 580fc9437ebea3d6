import type { EventRecord } from '@crosspaws/domain/events/event';
import { randomUUID } from 'expo-crypto';
import {
  createEventFormSchema,
  getEventDefaults,
  type EventFormValues,
} from '../../lib/events/event-form';
import { buildEventCreation, buildEventUpdate } from '../../lib/events/event-writes';
import { GATHERING_FIELD_BY_ERROR_CODE } from '../../lib/gatherings/gathering-form';
import { useAppNavigation } from '../core/use-app-navigation';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';

export function useEventEditorViewModel(savedEvent: EventRecord | null) {
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const now = useNow();

  async function saveEvent(values: EventFormValues) {
    const eventId = savedEvent?.id ?? randomUUID();
    const write = savedEvent
      ? buildEventUpdate(savedEvent, values)
      : buildEventCreation({ id: eventId, hostId: uid }, values);
    await outbox.submitWrite(write);
    navigation.goBack();
    if (!savedEvent) navigation.navigate('Event', { eventId });
  }

  return useZodForm({
    schema: createEventFormSchema(savedEvent),
    defaultValues: getEventDefaults(savedEvent, now),
    fieldByErrorCode: { ...GATHERING_FIELD_BY_ERROR_CODE, 'capacity-below-attendance': 'capacity' },
    onSubmit: saveEvent,
  });
}
