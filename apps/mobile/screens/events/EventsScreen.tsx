import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AgendaEntry } from '../../components/events/AgendaEntry';
import { AgendaFilters } from '../../components/events/AgendaFilters';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { ActionSheet, type MenuItem } from '../../components/ui/ActionSheet';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useAgendaViewModel } from '../../hooks/events/use-agenda-view-model';

export function EventsScreen() {
  const { t } = useTranslation(['events', 'navigation']);
  const navigation = useAppNavigation();
  const { filter, setFilter, rows, hasRowsOfAnyType } = useAgendaViewModel();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const planWalkItem: MenuItem = {
    label: t('agenda.planWalk'),
    icon: 'walk',
    onPress: () => navigation.navigate('PlannedWalkEditor', {}),
  };
  const createEventItem: MenuItem = {
    label: t('agenda.createEvent'),
    icon: 'calendar-plus',
    onPress: () => navigation.navigate('EventEditor', {}),
  };
  const showAllAction = {
    label: t('agenda.showAll'),
    onPress: () => setFilter({ ...filter, type: 'all' }),
  };
  const emptyReason = hasRowsOfAnyType ? 'filtered' : filter.scope;

  return (
    <Screen
      title={t('navigation:tabs.Events')}
      variant="tab"
      headerAction={
        <IconButton icon="plus" label={t('agenda.add')} onPress={() => setIsMenuOpen(true)} />
      }
    >
      <LiveFlatList
        list={rows}
        renderItem={({ item }) => <AgendaEntry row={item} />}
        ListHeaderComponent={<AgendaFilters filter={filter} onChange={setFilter} />}
        emptyState={
          <StateMessage
            icon="calendar-heart"
            title={t(`agenda.emptyTitle.${emptyReason}`)}
            message={t(`agenda.emptyMessage.${emptyReason}`)}
            action={hasRowsOfAnyType ? showAllAction : planWalkItem}
          />
        }
      />
      {isMenuOpen && (
        <ActionSheet items={[planWalkItem, createEventItem]} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}
