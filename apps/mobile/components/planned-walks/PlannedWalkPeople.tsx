import { countParticipants, type PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import { useTranslation } from 'react-i18next';
import type { PlannedWalkViewModel } from '../../hooks/planned-walks/use-planned-walk-view-model';
import { formatAttendance } from '../../lib/gatherings/attendance-text';
import { PeopleSection } from '../gatherings/PeopleSection';
import { Button } from '../ui/Button';
import { ParticipantDogs } from './PlannedWalkDogs';

interface PlannedWalkPeopleProps {
  walk: PlannedWalk;
  viewModel: PlannedWalkViewModel;
}

export function PlannedWalkPeople({ walk, viewModel }: PlannedWalkPeopleProps) {
  const { t } = useTranslation('planned-walks');
  const { participants, guestList, inviteeIds, isHost, isClosed, openInvitations } = viewModel;
  const canInvite = isHost && !isClosed;

  function renderDogs(ownerId: string) {
    const participant = participants.find((candidate) => candidate.ownerId === ownerId);
    return participant && <ParticipantDogs {...participant} />;
  }

  return (
    <>
      <PeopleSection
        title={formatAttendance({ count: countParticipants(walk), isClosed })}
        ownerIds={participants.map(({ ownerId }) => ownerId)}
        guestList={guestList}
        renderDetails={renderDogs}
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
      {canInvite && inviteeIds.length > 0 && (
        <PeopleSection title={t('detail.invitees')} ownerIds={inviteeIds} />
      )}
    </>
  );
}
