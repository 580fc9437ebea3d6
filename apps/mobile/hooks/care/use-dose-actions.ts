import type { GivenDose, Medication } from '@crosspaws/domain/care/medication';
import type { Dose } from '@crosspaws/domain/care/schedule';
import { buildGivenDoseCreation, buildGivenDoseDeletion } from '../../lib/care/care-writes';
import { useAction } from '../core/use-action';
import { useSession } from '../core/use-session';

export function useDoseActions(medication: Medication) {
  const { uid, outbox } = useSession();
  const { runAction, isRunning } = useAction();

  function markGiven(dose?: Dose) {
    return runAction(() => outbox.submitWrite(buildGivenDoseCreation(uid, medication, dose)));
  }

  function markNotGiven(givenDose: GivenDose) {
    return runAction(() => outbox.submitWrite(buildGivenDoseDeletion(medication, givenDose)));
  }

  return { markGiven, markNotGiven, isRunning };
}
