import { useState } from 'react';
import { promptForNotifications } from '../../lib/notifications/notification-permission';
import { introReadFlag } from '../../lib/walking/intro-storage';
import { startWalk, type WalkPlan } from '../../lib/walking/start-walk';
import { changeDestination } from '../../lib/walking/walk-route';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useAction } from '../core/use-action';
import { useSession } from '../core/use-session';

/** Starts a walk, after the explanation if it is the user's first, or redirects the running one. */
export function useWalkLauncher(
  defaults: Pick<WalkPlan, 'dogs' | 'avoidance'>,
  onLaunched: () => void,
) {
  const session = useSession();
  const { runAction, isRunning } = useAction();
  const isWalking = useActiveWalkStore((state) => state.walk !== null);
  const [firstPlan, setFirstPlan] = useState<WalkPlan | null>(null);

  async function applyPlan(plan: WalkPlan) {
    await (isWalking
      ? changeDestination(session, plan)
      : startWalk(session, { ...defaults, ...plan }));
    onLaunched();
  }

  function launchWalk(plan: WalkPlan) {
    return runAction(async () => {
      const hasReadIntro = await introReadFlag.readValue(session);
      return hasReadIntro ? applyPlan(plan) : setFirstPlan(plan);
    });
  }

  function launchFirstWalk(plan: WalkPlan) {
    setFirstPlan(null);
    return runAction(async () => {
      const { services } = session;
      await promptForNotifications(services).catch(services.errorReporter.report);
      await introReadFlag.writeValue(session, true);
      await applyPlan(plan);
    });
  }

  return {
    launchWalk,
    isLaunching: isRunning,
    /** Non-null while the explanation is open. */
    intro: firstPlan && {
      onContinue: () => launchFirstWalk(firstPlan),
      onClose: () => setFirstPlan(null),
    },
  };
}
