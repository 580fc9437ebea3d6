import { splitPolyline } from '@crosspaws/domain/walking/polyline';
import type { Route } from '@crosspaws/domain/walking/route';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';

const LINE_WIDTH = 6;
const LAST_STRETCH_WIDTH = 4;
const CASING_WIDTH = 10;

interface RouteLineProps {
  route: Route;
  /** The preview's option that is not chosen. */
  otherRoute: Route | null;
  progressM: number;
}

export function RouteLine({ route, otherRoute, progressM }: RouteLineProps) {
  const { map } = useServices();
  const { colors } = useTheme();
  const polyline = route.lastStretchM ? route.polyline.slice(0, -1) : route.polyline;
  const { walked, remaining } = splitPolyline(polyline, progressM);
  const dimmedColor = `${colors.secondaryText}99`;

  return (
    <>
      {/* Always mounted, so that its layer stays under the route's. */}
      <map.Line
        id="route-other"
        points={otherRoute?.polyline ?? []}
        color={dimmedColor}
        width={LINE_WIDTH}
      />
      <map.Line id="route-casing" points={polyline} color={colors.card} width={CASING_WIDTH} />
      <map.Line id="route-walked" points={walked} color={dimmedColor} width={LINE_WIDTH} />
      <map.Line id="route-remaining" points={remaining} color={colors.accent} width={LINE_WIDTH} />
      {route.lastStretchM !== undefined && (
        <map.Line
          id="route-last-stretch"
          points={route.polyline.slice(-2)}
          color={colors.accent}
          width={LAST_STRETCH_WIDTH}
          isDashed
        />
      )}
    </>
  );
}
