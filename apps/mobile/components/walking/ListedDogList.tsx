import type { Avoidance } from '@crosspaws/domain/walking/avoidance';
import type { DogForecast } from '@crosspaws/domain/walking/dog-forecast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { LIST_WINDOW_SIZE } from '../ui/list-window';
import { useIsTextLarge } from '../ui/use-is-text-large';
import { ListedDogRow } from './ListedDogRow';
import { ListEdgeFade } from './ListEdgeFade';

const LARGE_TEXT_MAX_HEIGHT_RATIO = 0.42;
/** A lower window shows one row fewer, to leave room for the map. */
const MIN_TALL_WINDOW_HEIGHT = 760;
/** The fade replaces the panel's gap under the list. */
const FADE_HEIGHT = spacing.md;
/** Of a row with a subtitle. */
const ROW_HEIGHT = 62;
const SECTION_LABEL_HEIGHT = 24;

interface ListedDogListProps extends DogForecast {
  avoidance: Avoidance;
  /** The rows that show without scrolling. Without it, the parent limits the height. */
  visibleRowCount?: number;
  onSelectDog: (dogId: string) => void;
  /** Stays above the list. It scrolls with it at large text sizes, or without `visibleRowCount`. */
  children: ReactNode;
}

export function ListedDogList({
  listedDogs,
  mayCrossDogs,
  avoidance,
  visibleRowCount = Infinity,
  onSelectDog,
  children,
}: ListedDogListProps) {
  const { t } = useTranslation('walking');
  const { height } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const rowCount =
    height < MIN_TALL_WINDOW_HEIGHT ? Math.max(1, visibleRowCount - 1) : visibleRowCount;
  const labelHeight =
    mayCrossDogs.length > 0 && listedDogs.length < rowCount ? SECTION_LABEL_HEIGHT : 0;
  const maxHeight = isTextLarge
    ? height * LARGE_TEXT_MAX_HEIGHT_RATIO
    : rowCount * ROW_HEIGHT + labelHeight + FADE_HEIGHT;
  const isHeaderFixed = !isTextLarge && Number.isFinite(visibleRowCount);
  const header = <View style={styles.header}>{children}</View>;

  return (
    <View style={styles.container}>
      {isHeaderFixed && header}
      <FlatList
        data={[...listedDogs, ...mayCrossDogs]}
        keyExtractor={({ dog }) => dog.id}
        alwaysBounceVertical={false}
        windowSize={LIST_WINDOW_SIZE}
        style={Number.isFinite(maxHeight) && { maxHeight }}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={isHeaderFixed ? null : header}
        renderItem={({ item, index }) => (
          <>
            {index === listedDogs.length && (
              <AppText role="heading" variant="label" style={styles.sectionLabel}>
                {t('mayCross.title')}
              </AppText>
            )}
            <ListedDogRow
              listedDog={item}
              isMarked={avoidance.markedDogIds.includes(item.dog.id)}
              onSelect={onSelectDog}
            />
          </>
        )}
      />
      <ListEdgeFade surface="card" height={FADE_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, overflow: 'hidden', marginBottom: -FADE_HEIGHT },
  header: { gap: spacing.xs },
  sectionLabel: { paddingTop: spacing.sm },
  rows: { paddingBottom: FADE_HEIGHT },
});
