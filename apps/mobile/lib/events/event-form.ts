import { eventDetailsSchema, type EventRecord } from '@crosspaws/domain/events/event';
import { z } from 'zod';
import { createGatheringFormSchema, getGatheringDefaults } from '../gatherings/gathering-form';

const capacityTextSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? null : Number(text.normalize('NFKC'))))
  .pipe(eventDetailsSchema.shape.capacity);

export function createEventFormSchema(savedEvent: EventRecord | null) {
  return createGatheringFormSchema(savedEvent).extend({
    ...eventDetailsSchema.shape,
    capacity: capacityTextSchema,
  });
}

type EventFormSchema = ReturnType<typeof createEventFormSchema>;
export type EventFormValues = z.output<EventFormSchema>;

export function getEventDefaults(
  savedEvent: EventRecord | null,
  now: number,
): z.input<EventFormSchema> {
  return {
    ...getGatheringDefaults(savedEvent, now),
    type: savedEvent?.type ?? 'meetup',
    title: savedEvent?.title ?? '',
    capacity: savedEvent?.capacity?.toString() ?? '',
  };
}
