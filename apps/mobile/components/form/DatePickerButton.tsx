import { clamp } from 'es-toolkit/math/clamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/core/use-services';
import { getServerNow } from '../../lib/clock/server-clock';
import type { DatePickerProps } from '../../services/date-picker/date-picker-service';
import { PickerButton } from './PickerButton';

const APPEARANCE_BY_MODE = {
  date: { icon: 'calendar-blank', placeholderKey: 'form.chooseDate' },
  datetime: { icon: 'calendar-clock', placeholderKey: 'form.chooseDateAndTime' },
  time: { icon: 'clock-outline', placeholderKey: 'form.addTime' },
} as const;

interface DatePickerButtonProps extends Pick<
  DatePickerProps,
  'mode' | 'minimumDate' | 'maximumDate'
> {
  label: string;
  value: Date | undefined;
  valueText: string | null;
  hasError: boolean;
  onChange: (value: Date) => void;
  onClear?: () => void;
}

export function DatePickerButton({
  mode,
  minimumDate,
  maximumDate,
  value,
  onChange,
  ...buttonProps
}: DatePickerButtonProps) {
  const { t } = useTranslation();
  const { datePicker } = useServices();
  // Null while the picker is closed.
  const [initialValue, setInitialValue] = useState<Date | null>(null);

  function openPicker() {
    const date = value ?? new Date(getServerNow());
    const earliestTime = minimumDate?.getTime() ?? -Infinity;
    const latestTime = maximumDate?.getTime() ?? Infinity;
    setInitialValue(new Date(clamp(date.getTime(), earliestTime, latestTime)));
  }

  function confirmDate(date: Date) {
    setInitialValue(null);
    onChange(date);
  }

  return (
    <>
      <PickerButton
        {...buttonProps}
        icon={APPEARANCE_BY_MODE[mode].icon}
        placeholder={t(APPEARANCE_BY_MODE[mode].placeholderKey)}
        onPress={openPicker}
      />
      {initialValue && (
        <datePicker.Picker
          title={buttonProps.label}
          mode={mode}
          initialValue={initialValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          confirmLabel={t('actions.done')}
          cancelLabel={t('actions.cancel')}
          onConfirm={confirmDate}
          onCancel={() => setInitialValue(null)}
        />
      )}
    </>
  );
}
