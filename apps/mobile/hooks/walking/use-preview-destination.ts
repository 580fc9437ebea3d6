import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import type { LegDestination } from '@crosspaws/domain/walking/destination';
import type { PreviewTarget } from '../../lib/walking/preview-target';
import { useSessionStore } from '../../stores/session-store';
import { useKeyedState } from '../map/use-keyed-state';

/** Where `target` leads. Null for "Just walk", and for a loop until there is a fix. */
export function usePreviewDestination(target: PreviewTarget | null) {
  const fix = useSessionStore((state) => state.fix);
  const queryCenter = useSessionStore((state) => state.queryCenter);
  const [skippedLoopCount, setSkippedLoopCount] = useKeyedState<number>(target);
  // Held between query steps, because a new origin requests a new loop.
  const [origin, setOrigin] = useKeyedState<Point>([target, queryCenter]);
  if (target?.kind === 'loop' && fix && !origin) setOrigin(toPoint(fix));

  function getDestination(): LegDestination | null {
    if (target?.kind === 'place') return target.destination;
    if (target?.kind !== 'loop' || !origin) return null;
    const variant = target.loop.variant + (skippedLoopCount ?? 0);
    return { ...origin, name: target.name, parkId: null, loop: { ...target.loop, variant } };
  }

  return {
    destination: getDestination(),
    showNextLoop: () => setSkippedLoopCount((skippedLoopCount ?? 0) + 1),
  };
}
