import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WalkLauncher } from '../../hooks/walking/use-walk-launcher';
import type { WalkPlan } from '../../lib/walking/walk-plan';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useSharingStore } from '../../stores/sharing-store';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { WalkDogsRow } from './WalkDogsRow';

interface StartControlsProps {
  plan: WalkPlan;
  dogs: DogSummary[];
  launcher: WalkLauncher;
  isDisabled: boolean;
}

/** The foot of the preview. On the first walk, each of two Start buttons answers whether to share. */
export function StartControls({ plan, dogs, launcher, isDisabled }: StartControlsProps) {
  const { t } = useTranslation('walking');
  const { launchWalk, isLaunching, setAudience } = launcher;
  const isWalking = useActiveWalkStore((state) => state.walk !== null);
  const visibility = useSharingStore((state) => state.choice.visibility);
  // Presence needs at least one dog.
  const audience = dogs.length > 0 ? launcher.audience : 'nobody';
  const startProps = { variant: 'success', isDisabled, isLoading: isLaunching } as const;

  if (isWalking) {
    return (
      <Button
        {...startProps}
        icon="play"
        label={t(plan.destination ? 'preview.switch' : 'preview.dropDestination')}
        onPress={() => launchWalk(plan)}
      />
    );
  }
  return (
    <View>
      <WalkDogsRow dogs={dogs} audience={audience} onAudienceChange={setAudience} />
      {audience ? (
        <Button
          {...startProps}
          icon="play"
          label={t(plan.routeErrorCode ? 'preview.startWithoutRoute' : 'preview.start')}
          onPress={() => launchWalk(plan)}
        />
      ) : (
        <ButtonRow>
          <Button
            {...startProps}
            label={t('preview.startShared')}
            onPress={() => launchWalk(plan, visibility)}
          />
          <Button
            variant="secondary"
            label={t('preview.startPrivately')}
            isDisabled={isDisabled || isLaunching}
            onPress={() => launchWalk(plan, 'nobody')}
          />
        </ButtonRow>
      )}
    </View>
  );
}
