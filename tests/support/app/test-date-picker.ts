import { screen, waitFor } from '@testing-library/react-native';
import type {
  DatePickerProps,
  DatePickerService,
} from '../../../apps/mobile/services/date-picker/date-picker-service';
import { runInAct } from './run-in-act';

export const testDatePickerService: DatePickerService = { Picker: () => null };

function findOpenPicker(): Promise<DatePickerProps> {
  return waitFor(
    () => screen.UNSAFE_getByType(testDatePickerService.Picker).props as DatePickerProps,
  );
}

export const datePickerControls = {
  async pickDate(date: Date) {
    const { onConfirm } = await findOpenPicker();
    await runInAct(() => onConfirm(date));
  },
  async cancel() {
    const { onCancel } = await findOpenPicker();
    await runInAct(onCancel);
  },
};
