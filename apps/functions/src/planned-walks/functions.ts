import {
  cancelPlannedWalkContract,
  createPlannedWalkContract,
  declineWalkInvitationContract,
  setWalkInvitationContract,
  setWalkParticipationContract,
  updatePlannedWalkContract,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { createScheduledJob } from '../core/background';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { cancelPlannedWalk, closeEndedWalks } from './close-walk';
import { createPlannedWalk, updatePlannedWalk } from './save-planned-walk';
import {
  declineWalkInvitation,
  setWalkInvitation,
  setWalkParticipation,
} from './walk-participation';
import { sendWalkReminders } from './walk-reminders';

export function createPlannedWalkFunctions(getServices: ServicesProvider) {
  return {
    createPlannedWalk: createCallable(getServices, createPlannedWalkContract, createPlannedWalk),
    updatePlannedWalk: createCallable(getServices, updatePlannedWalkContract, updatePlannedWalk),
    cancelPlannedWalk: createCallable(getServices, cancelPlannedWalkContract, cancelPlannedWalk),
    setWalkParticipation: createCallable(
      getServices,
      setWalkParticipationContract,
      setWalkParticipation,
    ),
    declineWalkInvitation: createCallable(
      getServices,
      declineWalkInvitationContract,
      declineWalkInvitation,
    ),
    setWalkInvitation: createCallable(getServices, setWalkInvitationContract, setWalkInvitation),
    sendWalkReminders: createScheduledJob(getServices, 'every 1 minutes', sendWalkReminders),
    closeEndedWalks: createScheduledJob(getServices, 'every 1 minutes', closeEndedWalks),
  };
}
