import type { EventRecord } from '@crosspaws/domain/events/event';
import { useTranslation } from 'react-i18next';
import type { EventViewModel } from '../../hooks/events/use-event-view-model';
import { WalkThereButton } from '../gatherings/WalkThereButton';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface EventButtonsProps {
  event: EventRecord;
  viewModel: EventViewModel;
}

export function EventButtons({ event, viewModel }: EventButtonsProps) {
  const { t } = useTranslation('events');
  const { status, isHost, isAttendee, isRunning } = viewModel;

  if (isHost) return <WalkThereButton gathering={event} variant="success" />;
  if (isAttendee) {
    return (
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('detail.leave')}
          isLoading={isRunning}
          onPress={viewModel.confirmLeave}
        />
        <WalkThereButton gathering={event} variant="success" />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      <WalkThereButton gathering={event} variant="secondary" />
      <Button
        variant={status === 'full' ? 'secondary' : 'primary'}
        label={t('detail.join')}
        isLoading={isRunning}
        onPress={viewModel.joinEvent}
      />
    </ButtonRow>
  );
}
