import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDogOptions } from '../../hooks/dogs/use-dog-options';
import { ChoiceField } from '../form/ChoiceField';
import type { FieldProps } from '../form/field-props';
import type { ChoiceValue } from '../ui/types';

export function DogSexField<TValues extends FieldValues, TOutput>(
  props: Pick<FieldProps<TValues, ChoiceValue | undefined, TOutput>, 'control' | 'name'>,
) {
  const { t } = useTranslation('dogs');
  const { sexOptions } = useDogOptions();

  return (
    <ChoiceField {...props} variant="segmented" label={t('fields.sex')} options={sexOptions} />
  );
}
