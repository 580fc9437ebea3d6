import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import { isAlreadyAtDestination } from '@crosspaws/domain/walking/arrival';
import type { Avoidance } from '@crosspaws/domain/walking/avoidance';
import type { LegDestination } from '@crosspaws/domain/walking/destination';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNow } from '../../hooks/core/use-now';
import { useHasPreciseLocation } from '../../hooks/map/use-has-precise-location';
import type { RouteChoice, RoutePreview } from '../../hooks/walking/use-route-preview';
import type { WalkLauncher } from '../../hooks/walking/use-walk-launcher';
import { formatLength } from '../../lib/i18n/format';
import { formatDogNames } from '../../lib/walking/detour-text';
import {
  formatArrivalTime,
  formatStraightLine,
  formatWalkingTime,
} from '../../lib/walking/guidance-text';
import type { PreviewTarget } from '../../lib/walking/preview-target';
import { useSessionStore } from '../../stores/session-store';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { FloatingPanel } from '../ui/FloatingPanel';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SegmentedPicker } from '../ui/SegmentedPicker';
import { SkeletonList } from '../ui/SkeletonList';
import { useIsTextLarge } from '../ui/use-is-text-large';
import { DetourNote } from './DetourNote';
import { DogListHeading } from './DogListHeading';
import { ListedDogList } from './ListedDogList';
import { PanelHeading } from './PanelHeading';
import { StartControls } from './StartControls';

/** Of the window's height. */
const MAX_HEIGHT_RATIOS = { lowered: 0.5, raised: 0.85 };
const ROUTE_CHOICES: RouteChoice[] = ['fewer-dogs', 'direct'];

function RouteChoicePicker({ preview }: { preview: RoutePreview }) {
  const { t } = useTranslation('walking');
  const { routesByChoice, choice, setChoice } = preview;
  if (!routesByChoice) return null;

  const options = ROUTE_CHOICES.map((value) => ({
    value,
    label: t(`detour.choice.${value}`, {
      duration: formatWalkingTime(routesByChoice[value].durationS),
    }),
  }));
  return (
    <View style={styles.picker}>
      <SegmentedPicker
        label={t('detour.choice.label')}
        options={options}
        value={choice}
        onChange={setChoice}
      />
    </View>
  );
}

/** What the chosen route meets and avoids, above its rows. */
function RouteDogsSummary({ preview }: { preview: RoutePreview }) {
  const { t } = useTranslation('walking');
  const { forecast, dogsStatus, avoidedDogs, routesByChoice, otherRoute } = preview;
  const count = forecast.listedDogs.length;

  function getGainText() {
    if (dogsStatus !== 'current') return null;
    if (avoidedDogs.length > 0) return t('detour.avoiding', { names: formatDogNames(avoidedDogs) });
    return routesByChoice && !otherRoute ? t('detour.sameAsDirect') : null;
  }

  const gainText = getGainText();
  if (count === 0 && dogsStatus === 'current') {
    return (
      <ListRow
        isFlush
        title={t('preview.noDogs')}
        subtitle={gainText}
        leading={<IconTile icon="shield-check" tone="green" />}
      />
    );
  }
  return (
    <>
      {gainText && (
        <AppText variant="caption" tone="green" isStrong>
          {gainText}
        </AppText>
      )}
      <DogListHeading
        title={count > 0 ? t('preview.dogs', { count }) : t('preview.onYourWay')}
        emptyMessage={count > 0 ? null : t('preview.noDogs')}
        status={dogsStatus}
        mayCrossCount={count > 0 ? forecast.mayCrossDogs.length : 0}
      />
    </>
  );
}

interface PreviewHeadingProps {
  target: PreviewTarget;
  /** Null for "Just walk", and for a loop until there is a fix. */
  destination: LegDestination | null;
  preview: RoutePreview;
}

function PreviewHeading({ target, destination, preview }: PreviewHeadingProps) {
  const { t } = useTranslation('walking');
  const { route, loadState } = preview;
  const fix = useSessionStore((state) => state.fix);
  const now = useNow();

  function getSubtitle() {
    if (!fix || !destination) return t('preview.noPosition');
    if (loadState.status === 'loading') return t('preview.loading');
    if (isAlreadyAtDestination(destination, route, fix)) return t('picker.inside');
    if (!route)
      return destination.loop ? t('loop.unavailable') : formatStraightLine(fix, destination);
    return t('preview.details', {
      duration: formatWalkingTime(route.durationS),
      distance: formatLength(route.distanceM),
      time: formatArrivalTime(route.durationS, now),
    });
  }

  if (target.kind === 'just-walk') {
    return <PanelHeading title={t('picker.justWalk')} subtitle={t('picker.justWalkHint')} />;
  }
  if (target.kind === 'place') {
    return <PanelHeading title={target.destination.name} subtitle={getSubtitle()} />;
  }
  return (
    <>
      <PanelHeading
        title={preview.isOutAndBack ? t('loop.outAndBack') : target.name}
        subtitle={getSubtitle()}
      />
      {preview.isOutAndBack && <AppText variant="caption">{t('loop.outAndBackHint')}</AppText>}
    </>
  );
}

interface PreviewPanelProps extends PreviewHeadingProps {
  walkDogs: DogSummary[];
  avoidance: Avoidance;
  launcher: WalkLauncher;
  onSelectDog: (dogId: string) => void;
}

export function PreviewPanel({
  target,
  destination,
  preview,
  walkDogs,
  avoidance,
  launcher,
  onSelectDog,
}: PreviewPanelProps) {
  const { route, loadState } = preview;
  const hasFix = useSessionStore((state) => state.fix !== null);
  const hasPreciseLocation = useHasPreciseLocation();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const [isLowered, setIsLowered] = useState(!isTextLarge);
  // The panel's own margins are transparent.
  const maxHeight =
    height * MAX_HEIGHT_RATIOS[isLowered ? 'lowered' : 'raised'] - insets.bottom + spacing.sm;
  const isLoading = hasFix && destination !== null && loadState.status === 'loading';
  const isLoop = target.kind === 'loop';
  const plan = {
    // A loop whose route failed to load starts as "Just walk".
    destination: isLoop && loadState.errorCode ? null : destination,
    route,
    routeErrorCode: loadState.errorCode,
    isAvoidingDogs: preview.choice === 'fewer-dogs',
  };

  return (
    <FloatingPanel isMinimized={isLowered} onMinimizedChange={setIsLowered} style={{ maxHeight }}>
      <ListedDogList {...preview.forecast} avoidance={avoidance} onSelectDog={onSelectDog}>
        <PreviewHeading target={target} destination={destination} preview={preview} />
        <RouteChoicePicker preview={preview} />
        <DetourNote unavoidedDogs={preview.unavoidedDogs} hasFailed={preview.hasDetourFailed} />
        {isLoading && <SkeletonList rowCount={2} />}
        {route && <RouteDogsSummary preview={preview} />}
      </ListedDogList>
      <StartControls
        plan={plan}
        dogs={walkDogs}
        launcher={launcher}
        isDisabled={!hasPreciseLocation || (isLoop && !hasFix)}
      />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({ picker: { paddingTop: spacing.xs } });
