import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import type { Avoidance } from '@crosspaws/domain/walking/avoidance';
import type { Destination } from '@crosspaws/domain/walking/destination';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/core/use-now';
import { useHasPreciseLocation } from '../../hooks/map/use-has-precise-location';
import type { RouteChoice, RoutePreview } from '../../hooks/walking/use-route-preview';
import { formatLength } from '../../lib/i18n/format';
import { formatDogNames } from '../../lib/walking/detour-text';
import {
  formatArrivalTime,
  formatStraightLine,
  formatWalkingTime,
} from '../../lib/walking/guidance-text';
import type { WalkPlan } from '../../lib/walking/start-walk';
import { useSessionStore } from '../../stores/session-store';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FloatingPanel } from '../ui/FloatingPanel';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SegmentedPicker } from '../ui/SegmentedPicker';
import { Separator } from '../ui/Separator';
import { SkeletonList } from '../ui/SkeletonList';
import { DetourNote } from './DetourNote';
import { DogListHeading } from './DogListHeading';
import { ListedDogList } from './ListedDogList';
import { PanelHeading } from './PanelHeading';
import { WalkDogsRow } from './WalkDogsRow';

const VISIBLE_ROW_COUNT = 2;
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

interface PreviewPanelProps {
  destination: Destination;
  preview: RoutePreview;
  walkDogs: DogSummary[];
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
  walkDogs,
  avoidance,
  isWalking,
  isStarting,
  onSelectDog,
  onStart,
}: PreviewPanelProps) {
  const { t } = useTranslation('walking');
  const { route, loadState } = preview;
  const fix = useSessionStore((state) => state.fix);
  const hasPreciseLocation = useHasPreciseLocation();
  const now = useNow();
  const isLoading = loadState.status === 'loading' && hasPreciseLocation;
  const plan = {
    destination,
    route,
    routeErrorCode: loadState.errorCode,
    isAvoidingDogs: preview.choice === 'fewer-dogs',
  };

  function getSubtitle() {
    if (isLoading) return t('preview.loading');
    if (!route) return fix && formatStraightLine(fix, destination);
    return t('preview.details', {
      duration: formatWalkingTime(route.durationS),
      distance: formatLength(route.distanceM),
      time: formatArrivalTime(route.durationS, now),
    });
  }

  function getStartLabel() {
    if (isWalking) return t('preview.switch');
    return t(loadState.errorCode ? 'preview.startWithoutRoute' : 'preview.start');
  }

  return (
    <FloatingPanel>
      <ListedDogList
        {...preview.forecast}
        visibleRowCount={VISIBLE_ROW_COUNT}
        avoidance={avoidance}
        onSelectDog={onSelectDog}
      >
        <PanelHeading title={destination.name} subtitle={getSubtitle()} />
        <RouteChoicePicker preview={preview} />
        <DetourNote unavoidedDogs={preview.unavoidedDogs} hasFailed={preview.hasDetourFailed} />
        {isLoading && <SkeletonList rowCount={2} />}
        {route && <RouteDogsSummary preview={preview} />}
      </ListedDogList>
      <View>
        {walkDogs.length > 0 && (
          <>
            <Separator />
            <WalkDogsRow dogs={walkDogs} />
          </>
        )}
        <Button
          variant="success"
          icon="play"
          label={getStartLabel()}
          isDisabled={!hasPreciseLocation}
          isLoading={isStarting}
          onPress={() => onStart(plan)}
        />
      </View>
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({ picker: { paddingTop: spacing.xs } });
