import type { Destination } from '@crosspaws/domain/walking/destination';
import { splitPolyline } from '@crosspaws/domain/walking/polyline';
import type { Route } from '@crosspaws/domain/walking/route';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import { MapPin } from '../map/MapPin';

const LINE_WIDTH = 6;
const CASING_WIDTH = 10;
const NO_LINES = { walked: [], remaining: [] };

interface RouteLayerProps {
  route: Route | null;
  progressM: number;
  destination: Destination;
}

export function RouteLayer({ route, progressM, destination }: RouteLayerProps) {
  const { t } = useTranslation('walking');
  const { map } = useServices();
  const { colors } = useTheme();
  const { walked, remaining } = route ? splitPolyline(route.polyline, progressM) : NO_LINES;

  return (
    <>
      {route && (
        <>
          <map.Line
            id="route-casing"
            points={route.polyline}
            color={colors.card}
            width={CASING_WIDTH}
          />
          <map.Line
            id="route-walked"
            points={walked}
            color={`${colors.secondaryText}99`}
            width={LINE_WIDTH}
          />
          <map.Line
            id="route-remaining"
            points={remaining}
            color={colors.accent}
            width={LINE_WIDTH}
          />
        </>
      )}
      <MapPin
        point={route?.polyline.at(-1) ?? destination}
        symbol="flag-checkered"
        color={colors.success}
        label={t('route.destination', { name: destination.name })}
      />
    </>
  );
}
