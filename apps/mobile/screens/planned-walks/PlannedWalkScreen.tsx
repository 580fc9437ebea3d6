import {
  plannedWalkCollection,
  type PlannedWalk,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { useTranslation } from 'react-i18next';
import { GatheringPage } from '../../components/gatherings/GatheringPage';
import { LoadStateScreen } from '../../components/offline/LoadStateScreen';
import { PlannedWalkButtons } from '../../components/planned-walks/PlannedWalkButtons';
import { GuestDogChoice } from '../../components/planned-walks/PlannedWalkDogs';
import { PlannedWalkPeople } from '../../components/planned-walks/PlannedWalkPeople';
import { PlannedWalkTags } from '../../components/planned-walks/PlannedWalkTags';
import { DestructiveRow } from '../../components/ui/DestructiveRow';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useNow } from '../../hooks/core/use-now';
import { usePlannedWalk, usePlannedWalkTitle } from '../../hooks/planned-walks/use-planned-walk';
import { usePlannedWalkViewModel } from '../../hooks/planned-walks/use-planned-walk-view-model';
import { formatDayAndTime } from '../../lib/i18n/format';
import type { Synced } from '../../lib/offline/pending-changes';
import type { ScreenProps } from '../../navigation/route-params';

interface PlannedWalkRowProps {
  walk: PlannedWalk;
}

function PlannedWalkRow({ walk }: PlannedWalkRowProps) {
  const navigation = useAppNavigation();
  const now = useNow();
  const title = usePlannedWalkTitle(walk);

  return (
    <ListRow
      title={title}
      subtitle={formatDayAndTime(walk.startAt, now)}
      leading={<IconTile icon="walk" tone="blue" />}
      onPress={() => navigation.push('PlannedWalk', { walkId: walk.id })}
    />
  );
}

interface PlannedWalkPageProps {
  walk: Synced<PlannedWalk>;
}

function PlannedWalkPage({ walk }: PlannedWalkPageProps) {
  const { t } = useTranslation('planned-walks');
  const viewModel = usePlannedWalkViewModel(walk);
  const { hostName, guestList, otherWalks, isClosed, isHost, isParticipant, isInvited } = viewModel;
  const canEdit = isHost && !isClosed;
  const hasButtons = isParticipant || !isClosed;

  function renderNotice() {
    if (walk.status === 'cancelled') {
      return <Notice tone="red" icon="calendar-remove" title={t('detail.cancelled')} />;
    }
    if (!isInvited || isClosed) return null;
    return <Notice tone="blue" icon="email" title={t('detail.invitation', { name: hostName })} />;
  }

  return (
    <GatheringPage
      gathering={walk}
      collectionPath={plannedWalkCollection.path}
      title={viewModel.title}
      icon="walk"
      tags={<PlannedWalkTags walk={walk} />}
      notice={renderNotice()}
      hasBlockedGuest={guestList.hasBlockedGuest && !isClosed}
      footer={hasButtons && <PlannedWalkButtons walk={walk} viewModel={viewModel} />}
      onEdit={canEdit ? viewModel.openEditor : undefined}
    >
      {isParticipant && !isHost && !isClosed && <GuestDogChoice viewModel={viewModel} />}
      <PlannedWalkPeople walk={walk} viewModel={viewModel} />
      {otherWalks.length > 0 && <SectionLabel title={t('detail.otherWalks')} />}
      <ListGroup>
        {otherWalks.map((otherWalk) => (
          <PlannedWalkRow key={otherWalk.id} walk={otherWalk} />
        ))}
      </ListGroup>
      {canEdit && (
        <DestructiveRow
          icon="calendar-remove"
          label={t('detail.cancel')}
          onPress={viewModel.confirmCancellation}
        />
      )}
      {isParticipant && !isHost && (
        <DestructiveRow
          icon="exit-to-app"
          label={t('detail.leave')}
          onPress={viewModel.confirmLeave}
        />
      )}
    </GatheringPage>
  );
}

export function PlannedWalkScreen({ route }: ScreenProps<'PlannedWalk'>) {
  const { t } = useTranslation('planned-walks');
  const liveWalk = usePlannedWalk(route.params.walkId);

  if (!liveWalk.document) return <LoadStateScreen title={t('title')} state={liveWalk} />;
  return <PlannedWalkPage walk={liveWalk.document} />;
}
