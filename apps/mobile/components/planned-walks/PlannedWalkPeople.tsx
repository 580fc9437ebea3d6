import type { PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import { useTranslation } from 'react-i18next';
import type { PlannedWalkViewModel } from '../../hooks/planned-walks/use-planned-walk-view-model';
import { formatAttendance } from '../../lib/gatherings/attendance-text';
import { PeopleSection } from '../gatherings/PeopleSection';
import { Button } from '../ui/Button';

interface PlannedWalkPeopleProps {
  walk: PlannedWalk;
  viewModel: PlannedWalkViewModel;
}

export function PlannedWalkPeople({ walk, viewModel }: PlannedWalkPeopleProps) {
  const { t } = useTranslation('planned-walks');
  const { isHost, isClosed, openInvitations } = viewModel;
  const canInvite = isHost && !isClosed;

  return (
    <>
      <PeopleSection
        title={formatAttendance({ count: walk.participantIds.length, isClosed })}
        ownerIds={walk.participantIds}
        hostId={walk.hostId}
        lastRow={
          canInvite && (
            <Button
              variant="plain"
              icon="account-plus"
              label={t('invitations.title')}
              onPress={openInvitations}
            />
          )
        }
      />
      {canInvite && walk.inviteeIds.length > 0 && (
        <PeopleSection title={t('detail.invitees')} ownerIds={walk.inviteeIds} />
      )}
    </>
  );
}
