import { MAX_DAILY_TIME_COUNT, type MedicationDetails } from '@crosspaws/domain/care/medication';
import { getLocalInstant } from '@crosspaws/domain/care/schedule';
import { lightFormat } from 'date-fns/lightFormat';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { scheduleTypeSchema, type MedicationFormValues } from '../../lib/care/medication-form';
import { formatTimeOfDay } from '../../lib/i18n/format';
import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { DatePickerButton } from '../form/DatePickerButton';
import { FieldFrame } from '../form/FieldFrame';
import { TextField } from '../form/TextField';

/** The picker needs a date. No time zone changed its clocks on this one. */
const PICKER_DATE = '2026-01-15';

interface ScheduleFieldsProps {
  control: Control<MedicationFormValues, unknown, MedicationDetails>;
}

interface TimesFieldProps extends ScheduleFieldsProps {
  maxCount: number;
}

function TimesField({ control, maxCount }: TimesFieldProps) {
  const { t } = useTranslation('care');
  const { value, onChange } = useController({ control, name: 'times' }).field;
  const times = value.slice(0, maxCount);

  /** Removes the time at `index` when `date` is absent. */
  function replaceTime(index: number, date?: Date) {
    const replacement = date ? [lightFormat(date, 'HH:mm')] : [];
    onChange([...value.slice(0, index), ...replacement, ...value.slice(index + 1)]);
  }

  return (
    <FieldFrame label={t('medicationEditor.times', { count: maxCount })}>
      {times.map((time, index) => (
        <DatePickerButton
          key={index}
          mode="time"
          label={t('medicationEditor.timeLabel', { position: index + 1 })}
          value={new Date(getLocalInstant(PICKER_DATE, time))}
          valueText={formatTimeOfDay(getLocalInstant(PICKER_DATE, time))}
          hasError={false}
          onChange={(date) => replaceTime(index, date)}
          onClear={times.length > 1 ? () => replaceTime(index) : undefined}
        />
      ))}
      {times.length < maxCount && (
        <DatePickerButton
          mode="time"
          label={t('medicationEditor.timeLabel', { position: times.length + 1 })}
          value={undefined}
          valueText={null}
          hasError={false}
          onChange={(date) => replaceTime(times.length, date)}
        />
      )}
    </FieldFrame>
  );
}

export function ScheduleFields({ control }: ScheduleFieldsProps) {
  const { t } = useTranslation('care');
  const [type, startDate] = useWatch({ control, name: ['type', 'startDate'] });

  return (
    <>
      <ChoiceField
        control={control}
        name="type"
        label={t('medicationEditor.schedule')}
        options={scheduleTypeSchema.options.map((value) => ({
          value,
          label: t(`schedule.${value}`),
        }))}
      />
      {type === 'daily' && (
        <>
          <TimesField control={control} maxCount={MAX_DAILY_TIME_COUNT} />
          <DateField control={control} name="startDate" label={t('medicationEditor.startDate')} />
          <DateField
            control={control}
            name="endDate"
            label={t('medicationEditor.endDate')}
            minimumDate={startDate}
            isClearable
          />
        </>
      )}
      {(type === 'weeks' || type === 'months') && (
        <>
          <TextField
            control={control}
            name="intervalCount"
            label={t(`medicationEditor.intervalCount.${type}`)}
            inputMode="numeric"
          />
          <DateField
            control={control}
            name="startDate"
            label={t('medicationEditor.firstDose')}
            hint={t('medicationEditor.firstDoseHint')}
          />
          <TimesField control={control} maxCount={1} />
        </>
      )}
    </>
  );
}
