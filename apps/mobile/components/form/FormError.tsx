import { useEffect } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '../ui/Notice';

interface FormErrorProps<TValues extends FieldValues, TOutput> {
  control: Control<TValues, unknown, TOutput>;
}

export function FormError<TValues extends FieldValues, TOutput>({
  control,
}: FormErrorProps<TValues, TOutput>) {
  const { errors } = useFormState({ control });
  const message = errors.root?.message;

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return <Notice tone="red" icon="alert-circle" title={message} />;
}
