import type { Dog } from '@crosspaws/domain/dogs/dog';
import {
  getDailyGoalMin,
  MAX_DAILY_GOAL_MIN,
  MIN_DAILY_GOAL_MIN,
} from '@crosspaws/domain/walk-history/daily-totals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/core/use-action';
import { useSession } from '../../hooks/core/use-session';
import { buildGoalUpdate } from '../../lib/dogs/dog-writes';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { MetricValue } from '../ui/MetricValue';
import { ModalSheet } from '../ui/ModalSheet';
import { PanelHeading } from '../walking/PanelHeading';

const STEP_MIN = 5;

interface GoalSheetProps {
  dog: Dog;
  onClose: () => void;
}

export function GoalSheet({ dog, onClose }: GoalSheetProps) {
  const { t } = useTranslation(['walk-history', 'walking', 'common']);
  const { outbox } = useSession();
  const { runAction, isRunning } = useAction();
  const [goalMin, setGoalMin] = useState(getDailyGoalMin(dog));

  async function saveGoal() {
    if (await runAction(() => outbox.submitWrite(buildGoalUpdate(dog, goalMin)))) onClose();
  }

  return (
    <ModalSheet onClose={onClose}>
      <PanelHeading title={t('goal.title')} subtitle={t('goal.hint', { name: dog.name })} />
      <View aria-live="polite" style={styles.stepper}>
        <IconButton
          isRepeatable
          variant="filled"
          icon="minus"
          label={t('goal.decrease')}
          isDisabled={goalMin - STEP_MIN < MIN_DAILY_GOAL_MIN}
          onPress={() => setGoalMin(goalMin - STEP_MIN)}
        />
        <MetricValue value={goalMin} unit={t('walking:metrics.minutes')} label={t('goal.perDay')} />
        <IconButton
          isRepeatable
          variant="filled"
          icon="plus"
          label={t('goal.increase')}
          isDisabled={goalMin + STEP_MIN > MAX_DAILY_GOAL_MIN}
          onPress={() => setGoalMin(goalMin + STEP_MIN)}
        />
      </View>
      <Button label={t('common:actions.save')} isLoading={isRunning} onPress={saveGoal} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
  },
});
