import type { Avoidance } from '@crosspaws/domain/walking/avoidance';
import type { Destination } from '@crosspaws/domain/walking/destination';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNow } from '../../hooks/core/use-now';
import { useHasPreciseLocation } from '../../hooks/map/use-has-precise-location';
import { useDetourOffer } from '../../hooks/walking/use-detour-offer';
import type { RoutePreview } from '../../hooks/walking/use-route-preview';
import { formatLength, formatMinutes } from '../../lib/i18n/format';
import {
  formatArrivalTime,
  formatStraightLine,
  toWalkingMinutes,
} from '../../lib/walking/guidance-text';
import type { WalkPlan } from '../../lib/walking/start-walk';
import { useSessionStore } from '../../stores/session-store';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { FloatingPanel } from '../ui/FloatingPanel';
import { SkeletonList } from '../ui/SkeletonList';
import { DetourButton } from './DetourButton';
import { DetourNote } from './DetourNote';
import { DogListHeading } from './DogListHeading';
import { ListedDogList } from './ListedDogList';
import { PanelHeading } from './PanelHeading';

const VISIBLE_ROW_COUNT = 3;
/** In a narrower window, a detour's label fits beside Start only without Start's icon. */
const MIN_ICON_WINDOW_WIDTH = 380;

interface PreviewPanelProps {
  destination: Destination;
  preview: RoutePreview;
  avoidance: Avoidance;
  /** True when the route would replace that of a running walk. */
  isWalking: boolean;
  isStarting: boolean;
  onSelectDog: (dogId: string) => void;
  onStart: (plan: WalkPlan) => void;
}

export function PreviewPanel({
  destination,
  preview,
  avoidance,
  isWalking,
  isStarting,
  onSelectDog,
  onStart,
}: PreviewPanelProps) {
  const { t } = useTranslation('walking');
  const { route, loadState, detour, setDetour, listedDogs, dogsStatus } = preview;
  const fix = useSessionStore((state) => state.fix);
  const hasPreciseLocation = useHasPreciseLocation();
  const now = useNow();
  const isNarrow = useWindowDimensions().width < MIN_ICON_WINDOW_WIDTH;
  const offer = useDetourOffer(
    route && { destination, route, progressM: 0, avoidance },
    listedDogs,
  );
  const isLoading = loadState.status === 'loading' && hasPreciseLocation;
  const count = listedDogs.length;
  const plan = {
    destination,
    route,
    routeErrorCode: loadState.errorCode,
    avoidance: detour?.avoidance,
  };

  function getSubtitle() {
    if (isLoading) return t('preview.loading');
    if (!route) return fix && formatStraightLine(fix, destination);
    return t('preview.details', {
      duration: formatMinutes(toWalkingMinutes(route.durationS)),
      distance: formatLength(route.distanceM),
      time: formatArrivalTime(route.durationS, now),
    });
  }

  function getStartLabel() {
    if (isWalking) return t('preview.switch');
    return t(loadState.errorCode ? 'preview.startWithoutRoute' : 'preview.start');
  }

  function renderRouteButton() {
    if (offer.detour) return <DetourButton detour={offer.detour} onAccept={setDetour} />;
    if (!detour) return null;
    return (
      <Button variant="secondary" label={t('detour.direct')} onPress={() => setDetour(null)} />
    );
  }

  const routeButton = renderRouteButton();
  return (
    <FloatingPanel>
      <ListedDogList
        visibleRowCount={VISIBLE_ROW_COUNT}
        listedDogs={listedDogs}
        avoidance={avoidance}
        onSelectDog={onSelectDog}
      >
        <PanelHeading title={destination.name} subtitle={getSubtitle()} />
        <DetourNote offer={offer} acceptedDetour={detour} />
        {isLoading && <SkeletonList rowCount={2} />}
        {route && (
          <DogListHeading
            title={count > 0 ? t('preview.dogs', { count }) : t('preview.onYourWay')}
            emptyMessage={count > 0 ? null : t('preview.noDogs')}
            status={dogsStatus}
          />
        )}
      </ListedDogList>
      <View style={styles.actions}>
        <View style={styles.action}>
          <Button
            variant="success"
            icon={offer.detour && isNarrow ? undefined : 'play'}
            label={getStartLabel()}
            isDisabled={!hasPreciseLocation}
            isLoading={isStarting}
            onPress={() => onStart(plan)}
          />
        </View>
        {routeButton && <View style={styles.action}>{routeButton}</View>}
      </View>
    </FloatingPanel>
  );
}

// Unlike in a ButtonRow, the detour's long label may take more than half of the width.
const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
