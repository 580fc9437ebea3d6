import { CallableError, ERROR_MESSAGES } from '@crosspaws/domain/core/errors';
import { calendarDateSchema, createRequiredTextSchema } from '@crosspaws/domain/core/fields';
import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function/noop';
import { z } from 'zod';
import { useZodForm } from '../../hooks/core/use-zod-form';
import type { DatePickerProps } from '../../services/date-picker/date-picker-service';
import { Button } from '../ui/Button';
import { ChoiceField } from './ChoiceField';
import { DateField } from './DateField';
import { FormScreen } from './FormScreen';
import { MultiChoiceField } from './MultiChoiceField';
import { TextField } from './TextField';

function FakePicker({ initialValue, confirmLabel, onConfirm }: DatePickerProps) {
  return <Button label={confirmLabel} onPress={() => onConfirm(initialValue)} />;
}

const saveDog = jest.fn();
const confirmAction = jest.fn();
const report = jest.fn();
const mockServices = {
  dialogs: { confirmAction },
  errorReporter: { report },
  datePicker: { Picker: FakePicker },
};

jest.mock('../../hooks/core/use-services', () => ({ useServices: () => mockServices }));

const Stack = createNativeStackNavigator();
const schema = z.object({
  name: createRequiredTextSchema(5),
  weightKg: z.string().transform(Number),
  size: z.enum(['small', 'large']),
  tags: z.array(z.string()),
  birthDate: calendarDateSchema.nullable(),
});

function EditorScreen() {
  const navigation = useNavigation();
  const { control, submitForm } = useZodForm({
    schema,
    defaultValues: {
      name: '',
      weightKg: '12',
      size: 'small',
      tags: ['calm'],
      birthDate: '2020-06-01',
    },
    async onSubmit(values) {
      await saveDog(values);
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="New dog" control={control} onSubmit={submitForm}>
      <TextField control={control} name="name" label="Name" />
      <ChoiceField
        control={control}
        name="size"
        label="Size"
        options={[{ value: 'large', label: 'Large' }]}
      />
      <MultiChoiceField
        control={control}
        name="tags"
        label="Tags"
        options={[
          { value: 'calm', label: 'Calm' },
          { value: 'shy', label: 'Shy' },
        ]}
      />
      <DateField
        control={control}
        name="birthDate"
        label="Born"
        maximumDate="2020-01-01"
        isClearable
      />
    </FormScreen>
  );
}

async function renderEditor(typedName: string) {
  render(
    <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name: 'Editor' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home">{() => null}</Stack.Screen>
        <Stack.Screen name="Editor" component={EditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await userEvent.paste(await screen.findByLabelText('Name'), typedName);
}

function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole('button', { name }));
}

function waitUntilClosed() {
  return waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
}

async function submitWithError(error: Error) {
  saveDog.mockImplementationOnce(() => {
    throw error;
  });
  await renderEditor('Rex');
  await pressButton('Save');
  return screen.findByRole('alert');
}

beforeEach(() => {
  jest.clearAllMocks();
  confirmAction.mockResolvedValue(false);
});

describe('submission', () => {
  test("passes the schema's output to onSubmit", async () => {
    await renderEditor(' Rex ');
    await pressButton('Save');
    expect(saveDog).toHaveBeenCalledWith(expect.objectContaining({ name: 'Rex', weightKg: 12 }));
  });

  test('rejects pasted text over the limit without truncating it', async () => {
    await renderEditor('Biscuit');
    await pressButton('Save');
    expect(await screen.findByText('Use 5 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Biscuit');
  });

  test('ignores a second submit while one runs', async () => {
    await renderEditor('Rex');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(saveDog).toHaveBeenCalledTimes(1);
  });

  test('shows an expected rejection without reporting it', async () => {
    const alert = await submitWithError(new CallableError('forbidden'));
    expect(alert).toHaveTextContent(ERROR_MESSAGES.forbidden);
    expect(report).not.toHaveBeenCalled();
  });

  test('reports an unexpected error', async () => {
    const error = new TypeError('dog is undefined');
    await submitWithError(error);
    expect(report).toHaveBeenCalledWith(error);
  });

  test('cannot be cancelled while it runs', async () => {
    saveDog.mockReturnValueOnce(new Promise(noop));
    await renderEditor('Rex');
    await pressButton('Save');
    await pressButton('Cancel');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rex');
  });

  test('can be retried after a rejection', async () => {
    await submitWithError(new CallableError('unavailable'));
    await pressButton('Save');
    expect(saveDog).toHaveBeenCalledTimes(2);
  });
});

describe('discard prompt', () => {
  test('is skipped for an unedited form', async () => {
    await renderEditor('');
    await pressButton('Cancel');
    await waitUntilClosed();
    expect(confirmAction).not.toHaveBeenCalled();
  });

  test('is skipped when onSubmit navigates before the next render', async () => {
    await renderEditor('Rex');
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
    await waitUntilClosed();
    expect(confirmAction).not.toHaveBeenCalled();
  });

  test('keeps the edits when declined', async () => {
    await renderEditor('Rex');
    await pressButton('Cancel');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rex');
  });

  test('closes the form when confirmed', async () => {
    confirmAction.mockResolvedValue(true);
    await renderEditor('Rex');
    await pressButton('Cancel');
    await waitUntilClosed();
    expect(confirmAction).toHaveBeenCalledTimes(1);
  });

  test('appears after a rejected submit', async () => {
    await submitWithError(new CallableError('forbidden'));
    await pressButton('Cancel');
    expect(confirmAction).toHaveBeenCalledTimes(1);
  });
});

describe('fields', () => {
  test.each([
    ['radio', 'Large', { size: 'large' }],
    ['checkbox', 'Shy', { tags: ['calm', 'shy'] }],
    ['checkbox', 'Calm', { tags: [] }],
    ['button', 'Clear Born', { birthDate: null }],
  ])('the %s "%s" sets %j', async (role, name, expected) => {
    await renderEditor('Rex');
    await userEvent.press(screen.getByRole(role, { name }));
    await pressButton('Save');
    expect(saveDog).toHaveBeenCalledWith(expect.objectContaining(expected));
  });

  test('the date picker opens within its limits', async () => {
    await renderEditor('Rex');
    await pressButton(/^Born/);
    await pressButton('Done');
    expect(screen.getByRole('button', { name: 'Born, 1 Jan 2020' })).toBeOnTheScreen();
  });
});
