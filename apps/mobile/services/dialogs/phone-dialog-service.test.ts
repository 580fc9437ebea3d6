import { Alert } from 'react-native';
import { phoneDialogService } from './phone-dialog-service';

function openConfirmation() {
  const alert = jest.spyOn(Alert, 'alert').mockClear();
  const result = phoneDialogService.confirmAction({
    title: 'Delete Luna?',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
  });
  const [, , buttons, options] = alert.mock.calls[0];
  return { result, buttons, options };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (label, expected) => {
  const { result, buttons } = openConfirmation();

  buttons?.find(({ text }) => text === label)?.onPress?.();

  expect(await result).toBe(expected);
});

test('dismissing with the back button resolves to false', async () => {
  const { result, options } = openConfirmation();

  options?.onDismiss?.();

  expect(await result).toBe(false);
});
