import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HomeAreaPicker } from '../../components/account/HomeAreaPicker';
import { FormError } from '../../components/form/FormError';
import { TextField } from '../../components/form/TextField';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useSignOut } from '../../hooks/account/use-sign-out';
import { useOnboardingViewModel } from '../../hooks/onboarding/use-onboarding-view-model';

function PrivacyPromises() {
  const { t } = useTranslation('onboarding');

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="toggle-switch-off-outline" tone="green" />}
        title={t('promises.offTitle')}
        subtitle={t('promises.offMessage')}
      />
      <ListRow
        leading={<IconTile icon="blur" tone="blue" />}
        title={t('promises.offsetTitle')}
        subtitle={t('promises.offsetMessage')}
      />
      <ListRow
        leading={<IconTile icon="shield-home" tone="purple" />}
        title={t('promises.homeTitle')}
        subtitle={t('promises.homeMessage')}
      />
    </ListGroup>
  );
}

interface OnboardingScreenProps {
  /** False until the server has stored the home area. */
  isAccountReady: boolean;
  onAddDog: () => void;
  onSkipDog: () => void;
}

export function OnboardingScreen({ isAccountReady, onAddDog, onSkipDog }: OnboardingScreenProps) {
  const { t } = useTranslation(['onboarding', 'common', 'errors']);
  const {
    step,
    nameForm,
    fix,
    isRunning,
    isLocating,
    requestLocation,
    leaveHomeStep,
    saveHome,
    writeErrorCode,
    retryWrites,
  } = useOnboardingViewModel();
  const { isSubmitting } = useFormState({ control: nameForm.control });
  const { confirmSignOut } = useSignOut();

  switch (step) {
    case 'name':
      return (
        <OnboardingStep
          stepNumber={1}
          icon="hand-wave"
          tone="amber"
          title={t('name.title')}
          message={t('name.message')}
        >
          <TextField
            control={nameForm.control}
            name="displayName"
            label={t('name.label')}
            autoCapitalize="words"
            autoComplete="given-name"
            onSubmitEditing={nameForm.submitForm}
          />
          <FormError control={nameForm.control} />
          <Button
            label={t('common:actions.continue')}
            isLoading={isSubmitting}
            onPress={nameForm.submitForm}
          />
          <Button variant="plain" label={t('name.useAnotherAccount')} onPress={confirmSignOut} />
        </OnboardingStep>
      );
    case 'location':
      return (
        <OnboardingStep
          stepNumber={2}
          icon="map-marker-radius"
          tone="blue"
          title={t('location.title')}
          message={t('location.message')}
        >
          <PrivacyPromises />
          {/* App Review requires one neutral button that leads to the system prompt. */}
          <Button
            label={t('common:actions.continue')}
            isLoading={isLocating}
            onPress={requestLocation}
          />
        </OnboardingStep>
      );
    case 'home':
      return (
        <HomeAreaPicker
          initialPoint={fix}
          isSaving={isRunning}
          onSave={saveHome}
          onBack={leaveHomeStep}
        />
      );
    case 'dog':
      return (
        <OnboardingStep
          stepNumber={4}
          icon="dog"
          tone="green"
          title={t('dog.title')}
          message={t('dog.message')}
        >
          {writeErrorCode && !isAccountReady && (
            <Notice
              tone="red"
              icon="alert-circle"
              title={t(`errors:${writeErrorCode}`)}
              action={{ label: t('common:actions.retry'), onPress: retryWrites }}
            />
          )}
          <Button
            variant="success"
            icon="plus"
            label={t('dog.add')}
            isLoading={!isAccountReady && !writeErrorCode}
            isDisabled={!isAccountReady}
            onPress={onAddDog}
          />
          <Button
            variant="plain"
            label={t('dog.skip')}
            isDisabled={!isAccountReady}
            onPress={onSkipDog}
          />
        </OnboardingStep>
      );
  }
}
