import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit/function/noop';
import { useEffect, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getPreparationStore } from '../../hooks/core/form-preparations';
import { useHardwareBack } from '../../hooks/core/use-hardware-back';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Notice } from '../ui/Notice';
import { ScreenFrame } from '../ui/ScreenFrame';
import { TitleBar } from '../ui/TitleBar';
import { useIsTextLarge } from '../ui/use-is-text-large';
import { FormError } from './FormError';
import { FormScrollView } from './FormScrollView';
import { useDiscardPrompt } from './use-discard-prompt';
import { useFormContentStyle } from './use-form-content-style';

/** Disables iOS's dismissal gesture and Android's back button. Navigation from code still works. */
function useDismissalLock(isLocked: boolean): void {
  const navigation = useNavigation();

  useHardwareBack(noop, isLocked);
  useEffect(() => navigation.setOptions({ gestureEnabled: !isLocked }), [navigation, isLocked]);
}

interface FormScreenProps<TValues extends FieldValues, TOutput> {
  title: string;
  control: Control<TValues, unknown, TOutput>;
  onSubmit: () => void;
  submitLabel?: string;
  children: ReactNode;
}

export function FormScreen<TValues extends FieldValues, TOutput>({
  title,
  control,
  onSubmit,
  submitLabel,
  children,
}: FormScreenProps<TValues, TOutput>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useFormContentStyle();
  const isTextLarge = useIsTextLarge();
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const { preparations, isSubmitWaiting } = useStore(getPreparationStore(control));
  const hasEdits = isDirty || preparations.length > 0;
  const hasFieldErrors = Object.keys(errors).some((name) => name !== 'root');

  useDiscardPrompt(hasEdits && !isSubmitting && !isSubmitSuccessful);
  // Only the mounted form can show a rejection, and only it holds the rejected input.
  useDismissalLock(isSubmitting);

  const cancelButton = (
    <Button
      label={t('actions.cancel')}
      variant="secondary"
      size="small"
      isDisabled={isSubmitting}
      onPress={() => navigation.goBack()}
    />
  );
  const submitButton = (
    <Button
      label={submitLabel ?? t('actions.save')}
      size="small"
      isLoading={isSubmitting || isSubmitWaiting}
      onPress={onSubmit}
    />
  );
  const header = (
    <>
      {isTextLarge ? (
        <ButtonRow>
          {cancelButton}
          {submitButton}
        </ButtonRow>
      ) : (
        <TitleBar title={title} leading={cancelButton} trailing={submitButton} />
      )}
      <FormError control={control} />
      {/* The invalid field may be scrolled out of view. */}
      {hasFieldErrors && <Notice tone="red" icon="alert-circle" title={t('form.checkFields')} />}
    </>
  );

  return (
    <ScreenFrame header={header}>
      <FormScrollView contentContainerStyle={contentStyle}>
        {isTextLarge && (
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        )}
        {children}
      </FormScrollView>
    </ScreenFrame>
  );
}
