import type { Avoidance } from '@crosspaws/domain/walking/avoidance';
import type { ListedDog } from '@crosspaws/domain/walking/crossed-dogs';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Separator } from '../ui/Separator';
import { useIsTextLarge } from '../ui/use-is-text-large';
import { ListedDogRow } from './ListedDogRow';

const LARGE_TEXT_MAX_HEIGHT_RATIO = 0.45;

interface ListedDogListProps {
  listedDogs: ListedDog[];
  avoidance: Avoidance;
  /** The rows' share of the window's height. */
  maxHeightRatio: number;
  onSelectDog: (dogId: string) => void;
  /** Stays above the list, except at large text sizes, where it scrolls with it. */
  children: ReactNode;
}

export function ListedDogList({
  listedDogs,
  avoidance,
  maxHeightRatio,
  onSelectDog,
  children,
}: ListedDogListProps) {
  const { height } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const header = <View style={styles.header}>{children}</View>;

  return (
    <View style={styles.container}>
      {!isTextLarge && header}
      <FlatList
        data={listedDogs}
        keyExtractor={({ dog }) => dog.id}
        alwaysBounceVertical={false}
        style={{
          maxHeight: height * (isTextLarge ? LARGE_TEXT_MAX_HEIGHT_RATIO : maxHeightRatio),
        }}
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
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, overflow: 'hidden' },
  header: { gap: spacing.xs },
});
