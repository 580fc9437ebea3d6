import {
  cancelPlannedWalkContract,
  savePlannedWalkContract,
  setWalkInvitationContract,
  setWalkParticipationContract,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { createScheduledJob } from '../core/background';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { cancelPlannedWalk, closeEndedWalks } from './close-walk';
import { savePlannedWalk } from './save-planned-walk';
import { setWalkInvitation, setWalkParticipation } from './walk-participation';

export function createPlannedWalkFunctions(getServices: ServicesProvider) {
  return {
    savePlannedWalk: createCallable(getServices, savePlannedWalkContract, savePlannedWalk),
    cancelPlannedWalk: createCallable(getServices, cancelPlannedWalkContract, cancelPlannedWalk),
    setWalkParticipation: createCallable(
      getServices,
      setWalkParticipationContract,
      setWalkParticipation,
    ),
    setWalkInvitation: createCallable(getServices, setWalkInvitationContract, setWalkInvitation),
    closeEndedWalks: createScheduledJob(getServices, 'every 1 minutes', closeEndedWalks),
  };
}
