import { getBearingDeg, getDistanceM, movePoint, type Point } from '@crosspaws/domain/geo/point';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 1200;
/** Over a longer distance, the marker would appear to run. */
const MAX_ANIMATED_DISTANCE_M = 300;

/** Eases from the previous point to `point`. A marker's coordinate is not a natively animated prop. */
export function useAnimatedPoint({ lat, lng }: Point, isEnabled = false): Point {
  const isAnimated = !useReducedMotion() && isEnabled;
  const [shownPoint, setShownPoint] = useState({ lat, lng });
  const shownPointRef = useRef(shownPoint);

  useEffect(() => {
    const start = shownPointRef.current;
    const end = { lat, lng };
    const distanceM = getDistanceM(start, end);
    if (!isAnimated || distanceM === 0) return;
    const startedAt = performance.now();

    function drawFrame() {
      const fraction = (performance.now() - startedAt) / DURATION_MS;
      const isDone = fraction >= 1 || distanceM > MAX_ANIMATED_DISTANCE_M;
      const easedM = distanceM * fraction * (2 - fraction);
      shownPointRef.current = isDone ? end : movePoint(start, easedM, getBearingDeg(start, end));
      setShownPoint(shownPointRef.current);
      if (!isDone) frameId = requestAnimationFrame(drawFrame);
    }

    let frameId = requestAnimationFrame(drawFrame);
    return () => cancelAnimationFrame(frameId);
  }, [lat, lng, isAnimated]);

  return isAnimated ? shownPoint : { lat, lng };
}
