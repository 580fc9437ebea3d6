import type { PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import { useTranslation } from 'react-i18next';
import type { PlannedWalkViewModel } from '../../hooks/planned-walks/use-planned-walk-view-model';
import { WalkThereButton } from '../gatherings/WalkThereButton';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface PlannedWalkButtonsProps {
  walk: PlannedWalk;
  viewModel: PlannedWalkViewModel;
}

export function PlannedWalkButtons({ walk, viewModel }: PlannedWalkButtonsProps) {
  const { t } = useTranslation('planned-walks');
  const { isParticipant, isInvited, isClosed, isRunning } = viewModel;

  if (isParticipant) {
    return (
      <ButtonRow>
        {/* The chat is not readable until the server has committed the join. */}
        <Button
          variant="secondary"
          icon="chat"
          label={t('detail.chat')}
          isLoading={isRunning}
          onPress={viewModel.openChat}
        />
        {isClosed ? (
          <Button
            icon="calendar-refresh"
            label={t('detail.planAgain')}
            onPress={viewModel.planAgain}
          />
        ) : (
          <WalkThereButton gathering={walk} variant="success" />
        )}
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      {isInvited ? (
        <Button
          variant="secondary"
          label={t('detail.decline')}
          onPress={viewModel.declineInvitation}
        />
      ) : (
        <WalkThereButton gathering={walk} variant="secondary" />
      )}
      <Button label={t('detail.join')} isLoading={isRunning} onPress={viewModel.joinWalk} />
    </ButtonRow>
  );
}
