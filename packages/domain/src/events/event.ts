import { z } from 'zod';
import { createUpdateSchema } from '../core/changes';
import { defineCollection } from '../core/collection';
import { BROADCAST_RATE_LIMIT, STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import { createNameSchema, createRequiredTextSchema, idSchema } from '../core/fields';
import type { Guest } from '../gatherings/agenda';
import {
  editableGatheringShape,
  gatheringInputSchema,
  gatheringSchema,
  hasEnded,
} from '../gatherings/gathering';

/** Also limits an event with no capacity, which bounds the size of its document. */
const MAX_EVENT_CAPACITY = 500;

const MAX_TITLE_LENGTH = 80;

export const eventTypeSchema = z.enum(['walk', 'training', 'meetup']);

export const eventDetailsSchema = z.object({
  type: eventTypeSchema,
  title: createNameSchema(MAX_TITLE_LENGTH),
  capacity: z.number().int().min(1).max(MAX_EVENT_CAPACITY).nullable(),
});

const eventSchema = gatheringSchema.extend({
  ...eventDetailsSchema.shape,
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  status: z.enum(['open', 'full', 'cancelled', 'past']),
  /** Excludes the host, who does not count towards `capacity`. */
  attendeeIds: z.array(idSchema),
  /** The host and the attendees, so that one query finds a user's events. */
  memberIds: z.array(idSchema),
});

export type EventRecord = z.infer<typeof eventSchema>;
export type EventType = EventRecord['type'];

/** Read only by members. */
export const eventCollection = defineCollection('events', eventSchema);

/** The copies that other owners read, by id and until the event ends. */
export const eventSummaryCollection = defineCollection('eventSummaries', eventSchema);

/** Names the host and nobody else. */
export function toEventSummary(event: EventRecord): EventRecord {
  return {
    ...event,
    attendeeIds: [],
    memberIds: [event.hostId],
    unnamedGuestCount: event.attendeeIds.length,
  };
}

export function listEventGuests({ attendeeIds }: EventRecord): Guest[] {
  return attendeeIds.map((ownerId) => ({ ownerId, dogIds: [] }));
}

type EventState = Pick<
  EventRecord,
  'status' | 'endAt' | 'attendeeIds' | 'unnamedGuestCount' | 'capacity'
>;

export function countAttendees({ attendeeIds, unnamedGuestCount }: EventState): number {
  return attendeeIds.length + unnamedGuestCount;
}

/** The stored status becomes `past` only at the next sweep, so readers derive it from `now`. */
export function getEventStatus(event: EventState, now: number): EventRecord['status'] {
  if (event.status === 'cancelled') return 'cancelled';
  if (hasEnded(event, now)) return 'past';
  return countAttendees(event) >= (event.capacity ?? MAX_EVENT_CAPACITY) ? 'full' : 'open';
}

export function isEventClosed(event: EventState, now: number): boolean {
  return event.status === 'cancelled' || hasEnded(event, now);
}

/** `attendeeIds` with the fields of `event` that are derived from it. */
export function buildAttendance(
  event: EventState & Pick<EventRecord, 'hostId'>,
  attendeeIds: string[],
  now: number,
) {
  return {
    attendeeIds,
    memberIds: [event.hostId, ...attendeeIds],
    status: getEventStatus({ ...event, attendeeIds }, now),
  };
}

export const createEventContract = {
  name: 'createEvent',
  input: gatheringInputSchema.extend(eventDetailsSchema.shape),
  output: z.void(),
  rateLimit: BROADCAST_RATE_LIMIT,
} satisfies Contract;

export const updateEventContract = {
  name: 'updateEvent',
  input: createUpdateSchema({ ...editableGatheringShape, ...eventDetailsSchema.shape }),
  output: z.void(),
  rateLimit: BROADCAST_RATE_LIMIT,
} satisfies Contract;

export const cancelEventContract = {
  name: 'cancelEvent',
  input: z.strictObject({ eventId: idSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

export const setEventAttendanceContract = {
  name: 'setEventAttendance',
  input: z.strictObject({ eventId: idSchema, isGoing: z.boolean() }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
