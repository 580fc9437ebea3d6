import { useTranslation } from 'react-i18next';
import { OwnApplicationRow } from '../../components/adoption/OwnApplicationRow';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { ListGroupItem } from '../../components/ui/ListGroupItem';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useOwnApplications } from '../../hooks/adoption/use-own-applications';
import { useNow } from '../../hooks/core/use-now';
import type { ScreenProps } from '../../navigation/route-params';

export function MyApplicationsScreen({ navigation }: ScreenProps<'MyApplications'>) {
  const { t } = useTranslation('adoption');
  const applications = useOwnApplications();
  const now = useNow();
  const browseAction = {
    label: t('myApplications.browse'),
    onPress: () => navigation.popTo('Adoption'),
  };

  return (
    <Screen title={t('myApplications.title')}>
      <LiveFlatList
        isGrouped
        list={applications}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={applications.items.length}>
            <OwnApplicationRow
              application={item}
              now={now}
              onPress={() => navigation.navigate('Listing', { listingId: item.listingId })}
            />
          </ListGroupItem>
        )}
        emptyState={
          <StateMessage
            icon="heart"
            tone="green"
            title={t('myApplications.emptyTitle')}
            message={t('myApplications.emptyMessage')}
            action={browseAction}
          />
        }
      />
    </Screen>
  );
}
