import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AdoptionViewModel } from '../../hooks/adoption/use-adoption-view-model';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { spacing } from '../../theme/tokens';
import { BadgedIconButton } from '../ui/BadgedIconButton';
import { Chip } from '../ui/Chip';
import { ListingFilterSheet } from './ListingFilterSheet';

interface AdoptionToolbarProps {
  adoption: AdoptionViewModel;
}

export function AdoptionToolbar({ adoption }: AdoptionToolbarProps) {
  const { t } = useTranslation('adoption');
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = adoption.activeFilterCount;

  return (
    <View style={styles.toolbar}>
      <View style={styles.links}>
        <Chip
          label={t('myApplications.title')}
          onPress={() => navigation.navigate('MyApplications')}
        />
        <Chip label={t('myListings.title')} onPress={() => navigation.navigate('MyListings')} />
      </View>
      <BadgedIconButton
        icon="tune-variant"
        label={count > 0 ? t('filters.open', { count }) : t('filters.title')}
        count={count}
        badgeColor="accent"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ListingFilterSheet adoption={adoption} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: spacing.xs },
  links: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
