import type { Avoidance } from '@crosspaws/domain/walking/avoidance';
import type { ListedDog } from '@crosspaws/domain/walking/crossed-dogs';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { Separator } from '../ui/Separator';
import { useIsTextLarge } from '../ui/use-is-text-large';
import { ListedDogRow } from './ListedDogRow';
import { ListEdgeFade } from './ListEdgeFade';

const LARGE_TEXT_MAX_HEIGHT_RATIO = 0.42;
/** A lower window shows one row fewer, to leave room for the map. */
const MIN_TALL_WINDOW_HEIGHT = 760;
/** The fade replaces the panel's gap under the list. */
const FADE_HEIGHT = spacing.md;

interface ListedDogListProps {
  listedDogs: ListedDog[];
  avoidance: Avoidance;
  /** The rows that show without scrolling. */
  visibleRowCount: number;
  onSelectDog: (dogId: string) => void;
  /** Stays above the list, except at large text sizes, where it scrolls with it. */
  children: ReactNode;
}

export function ListedDogList({
  listedDogs,
  avoidance,
  visibleRowCount,
  onSelectDog,
  children,
}: ListedDogListProps) {
  const { height } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const rowCount = height < MIN_TALL_WINDOW_HEIGHT ? visibleRowCount - 1 : visibleRowCount;
  const maxHeight = isTextLarge
    ? height * LARGE_TEXT_MAX_HEIGHT_RATIO
    : rowCount * sizes.row + FADE_HEIGHT;
  const header = <View style={styles.header}>{children}</View>;

  return (
    <View style={styles.container}>
      {!isTextLarge && header}
      <FlatList
        data={listedDogs}
        keyExtractor={({ dog }) => dog.id}
        alwaysBounceVertical={false}
        style={{ maxHeight }}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={isTextLarge ? header : null}
        ItemSeparatorComponent={Separator}
        renderItem={({ item }) => (
          <ListedDogRow
            listedDog={item}
            isMarked={avoidance.markedDogIds.includes(item.dog.id)}
            onSelect={onSelectDog}
          />
        )}
      />
      <ListEdgeFade surface="card" height={FADE_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, overflow: 'hidden', marginBottom: -FADE_HEIGHT },
  header: { gap: spacing.xs },
  rows: { paddingBottom: FADE_HEIGHT },
});
