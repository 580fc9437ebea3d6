import { useTranslation } from 'react-i18next';
import { CircleCard } from '../../components/circles/CircleCard';
import { OwnCircleRow } from '../../components/circles/OwnCircleRow';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { LoadMoreButton } from '../../components/offline/LoadMoreButton';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListHeader } from '../../components/ui/ListHeader';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { StateMessage } from '../../components/ui/StateMessage';
import { useCirclesViewModel } from '../../hooks/circles/use-circles-view-model';
import type { ScreenProps } from '../../navigation/route-params';

export function CirclesScreen({ navigation }: ScreenProps<'Circles'>) {
  const { t } = useTranslation('circles');
  const { memberships, nearbyCircles } = useCirclesViewModel();
  const createAction = {
    label: t('editor.createTitle'),
    onPress: () => navigation.navigate('CircleEditor', {}),
  };

  const header = (
    <ListHeader>
      {memberships.items.length > 0 && <SectionLabel title={t('browse.own')} />}
      <ListGroup>
        {memberships.items.map((membership) => (
          <OwnCircleRow key={membership.id} membership={membership} />
        ))}
      </ListGroup>
      <LoadMoreButton list={memberships} />
      {nearbyCircles.items.length > 0 && <SectionLabel title={t('browse.nearby')} />}
    </ListHeader>
  );

  return (
    <Screen title={t('browse.title')} headerAction={<IconButton icon="plus" {...createAction} />}>
      <LiveFlatList
        list={nearbyCircles}
        renderItem={({ item }) => <CircleCard circle={item} />}
        ListHeaderComponent={header}
        emptyState={
          <StateMessage
            icon="account-group"
            title={t('browse.emptyTitle')}
            message={t('browse.emptyMessage')}
            action={createAction}
          />
        }
      />
    </Screen>
  );
}
