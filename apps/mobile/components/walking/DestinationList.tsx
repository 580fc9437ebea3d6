import type { Destination } from '@crosspaws/domain/walking/destination';
import { differenceWith } from 'es-toolkit/array/differenceWith';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/core/use-now';
import { useDestinationOptions } from '../../hooks/walking/use-destination-options';
import type { DestinationOption } from '../../lib/walking/destinations';
import { isSameDestination, type RecentDestination } from '../../lib/walking/recent-destinations';
import { spacing } from '../../theme/tokens';
import { LIST_WINDOW_SIZE } from '../ui/list-window';
import { ListGroupItem } from '../ui/ListGroupItem';
import { Notice } from '../ui/Notice';
import { SearchField } from '../ui/SearchField';
import { SectionLabel } from '../ui/SectionLabel';
import { SkeletonList } from '../ui/SkeletonList';
import { StateMessage } from '../ui/StateMessage';
import { DestinationRow } from './DestinationRow';
import { ListEdgeFade } from './ListEdgeFade';

const MAX_SEARCH_LENGTH = 100;

interface DestinationListProps {
  onSelect: (destination: Destination) => void;
  /** Shown above the sections while the search field is empty. */
  header?: ReactElement | null;
  recentDestinations?: RecentDestination[] | null;
  /** Shown under the recent destinations while the search field is empty. */
  plannedSection?: ReactElement | null;
}

/** Fills its parent and scrolls. Has no horizontal padding. */
export function DestinationList({
  onSelect,
  header,
  recentDestinations,
  plannedSection = null,
}: DestinationListProps) {
  const { t } = useTranslation(['walking', 'saved-places', 'errors', 'common']);
  const [searchText, setSearchText] = useState('');
  const now = useNow();
  const isSearching = searchText.trim() !== '';
  const { recentOptions, placeOptions, parkOptions, parksState } = useDestinationOptions(
    searchText,
    isSearching ? [] : (recentDestinations ?? []),
  );
  const omitRecent = (options: DestinationOption[]) =>
    differenceWith(options, recentOptions, (first, second) =>
      isSameDestination(first.destination, second.destination),
    );
  const sections = [
    { key: 'recent', title: t('picker.recent'), data: recentOptions },
    { key: 'places', title: t('saved-places:title'), data: omitRecent(placeOptions) },
    { key: 'parks', title: t('picker.parks'), data: omitRecent(parkOptions) },
  ];

  function renderFooter() {
    if (parkOptions.length > 0) return null;
    if (parksState.status === 'loading') return <SkeletonList />;
    if (parksState.errorCode) {
      return (
        <Notice
          tone="amber"
          icon={parksState.status === 'offline' ? 'cloud-off-outline' : 'alert-circle'}
          title={t('picker.parksErrorTitle')}
          message={t(`errors:${parksState.errorCode}`)}
          action={{ label: t('common:actions.retry'), onPress: parksState.retryLoad }}
        />
      );
    }
    if (isSearching && placeOptions.length > 0) return null;
    if (!isSearching || !parksState.isInRegion) {
      return (
        <StateMessage
          icon="tree"
          tone="green"
          title={t('picker.noParksTitle')}
          message={t('picker.noParksMessage')}
        />
      );
    }
    return (
      <StateMessage
        icon="magnify"
        title={t('picker.noMatchTitle')}
        message={t('picker.noMatchMessage')}
      />
    );
  }

  return (
    <View style={styles.container}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('picker.search')}
        maxLength={MAX_SEARCH_LENGTH}
      />
      <SectionList
        sections={sections.filter(({ data }) => data.length > 0)}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        stickySectionHeadersEnabled={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.rows}
        windowSize={LIST_WINDOW_SIZE}
        ListHeaderComponent={
          isSearching ? null : (
            <>
              {header}
              {recentOptions.length === 0 && plannedSection}
            </>
          )
        }
        ListFooterComponent={renderFooter()}
        ListFooterComponentStyle={styles.footer}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionLabel title={section.title} />
          </View>
        )}
        renderSectionFooter={({ section }) => (section.key === 'recent' ? plannedSection : null)}
        renderItem={({ item, index, section }) => (
          <ListGroupItem index={index} count={section.data.length}>
            <DestinationRow option={item} now={now} onPress={() => onSelect(item.destination)} />
          </ListGroupItem>
        )}
      />
      <ListEdgeFade surface="background" height={spacing.xl} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.xs },
  rows: { paddingBottom: spacing.xl },
  sectionHeader: { paddingVertical: spacing.sm },
  footer: { paddingTop: spacing.md },
});
