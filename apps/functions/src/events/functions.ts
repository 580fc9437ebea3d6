import {
  cancelEventContract,
  createEventContract,
  setEventAttendanceContract,
  updateEventContract,
} from '@crosspaws/domain/events/event';
import { createScheduledJob } from '../core/background';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { cancelEvent, closeEndedEvents } from './close-event';
import { setEventAttendance } from './event-attendance';
import { createEvent, updateEvent } from './save-event';

export function createEventFunctions(getServices: ServicesProvider) {
  return {
    createEvent: createCallable(getServices, createEventContract, createEvent),
    updateEvent: createCallable(getServices, updateEventContract, updateEvent),
    cancelEvent: createCallable(getServices, cancelEventContract, cancelEvent),
    setEventAttendance: createCallable(getServices, setEventAttendanceContract, setEventAttendance),
    closeEndedEvents: createScheduledJob(getServices, 'every 1 minutes', closeEndedEvents),
  };
}
