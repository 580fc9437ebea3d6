import { promptForNotifications } from '../../lib/notifications/notification-permission';
import { addRecentDestination } from '../../lib/walking/recent-destinations';
import { startWalk } from '../../lib/walking/start-walk';
import type { WalkPlan } from '../../lib/walking/walk-plan';
import { changeDestination } from '../../lib/walking/walk-route';
import { getDefaultAudience, shareWalk } from '../../lib/walking/walk-sharing';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useSharingStore, type WalkAudience } from '../../stores/sharing-store';
import { useAction } from '../core/use-action';
import { useSession } from '../core/use-session';
import { useKeyedState } from '../map/use-keyed-state';

/** Starts a walk and its sharing, or redirects the running walk. */
export function useWalkLauncher(
  defaults: Pick<WalkPlan, 'dogs' | 'avoidance'>,
  onLaunched: () => void,
) {
  const session = useSession();
  const { runAction, isRunning } = useAction();
  const isWalking = useActiveWalkStore((state) => state.walk !== null);
  const isSharing = useSharingStore((state) => state.period !== null);
  const defaultAudience = useSharingStore(getDefaultAudience);
  const [editedAudience, setAudience] = useKeyedState<WalkAudience>([isWalking, isSharing]);
  const audience = editedAudience ?? defaultAudience;

  async function startNewWalk(plan: WalkPlan, walkAudience: WalkAudience | null) {
    const { services } = session;
    await promptForNotifications(services).catch(services.errorReporter.report);
    await startWalk(session, { ...defaults, ...plan });
    // Not awaited, so that a slow connection does not delay the walk.
    if (walkAudience) void shareWalk(session, walkAudience);
  }

  /** `answer` replies to the first walk's question. */
  function launchWalk(plan: WalkPlan, answer?: WalkAudience) {
    return runAction(async () => {
      await (isWalking ? changeDestination(session, plan) : startNewWalk(plan, answer ?? audience));
      onLaunched();
      await addRecentDestination(session, plan.destination);
    });
  }

  return {
    launchWalk,
    isLaunching: isRunning,
    /** Who will see the walk. Null when the user must be asked. */
    audience,
    setAudience,
  };
}

export type WalkLauncher = ReturnType<typeof useWalkLauncher>;
