import { MAX_LEAD_TIME_MS } from '@crosspaws/domain/gatherings/gathering';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/core/use-now';
import { DateTimeField } from '../form/DateTimeField';
import type { FieldProps } from '../form/field-props';

export function StartField<TValues extends FieldValues, TOutput>({
  control,
  name,
}: Pick<FieldProps<TValues, number | null, TOutput>, 'control' | 'name'>) {
  const { t } = useTranslation('events');
  const now = useNow();

  return (
    <DateTimeField
      control={control}
      name={name}
      label={t('schedule.start')}
      minimumDate={now}
      maximumDate={now + MAX_LEAD_TIME_MS}
    />
  );
}
