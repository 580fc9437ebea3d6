import { CallableError } from '@crosspaws/domain/core/errors';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';
import { useZodForm } from '../../hooks/core/use-zod-form';
import { compressPhoto } from '../../lib/media/compress-photo';
import { Button } from '../ui/Button';
import { PhotoField } from './PhotoField';
import { PhotoListField } from './PhotoListField';

const PREPARED_URI = 'file:///prepared.jpg';
const schema = z.object({ photoUrl: z.string().nullable(), photoUrls: z.array(z.string()) });
const onSubmit = jest.fn();

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///picked.heic' }] }),
}));
jest.mock('../../hooks/core/use-services', () => ({
  useServices: () => ({ dialogs: { showMessage: jest.fn() } }),
}));
jest.mock('../../lib/media/compress-photo', () => ({ compressPhoto: jest.fn() }));
jest.mock('../ui/Icon', () => ({ Icon: () => null }));

function Form() {
  const defaultValues = { photoUrl: null, photoUrls: [] };
  const { control, submitForm } = useZodForm({ schema, defaultValues, onSubmit });
  return (
    <>
      <PhotoField control={control} name="photoUrl" label="Photo" shape="wide" />
      <PhotoListField control={control} name="photoUrls" label="Photos" maxCount={3} />
      <Button label="Save" onPress={submitForm} />
    </>
  );
}

/** Resolves to the function that ends the photo's compression. */
async function pressSaveWhilePreparing(fieldButtonName: string) {
  const settleCompression = jest.fn<void, [string | Promise<string>]>();
  jest
    .mocked(compressPhoto)
    .mockReturnValue(new Promise((resolve) => settleCompression.mockImplementation(resolve)));
  render(<Form />);
  fireEvent.press(screen.getByLabelText(fieldButtonName));
  for (const name of ['Choose from library', 'Save']) {
    await act(async () => void fireEvent.press(screen.getByRole('button', { name })));
  }
  return settleCompression;
}

beforeEach(() => {
  // On iOS the sheet waits for a native dismissal event.
  jest.replaceProperty(Platform, 'OS', 'android');
  onSubmit.mockReset();
});

test.each([
  ['Photo, Add photo', { photoUrl: PREPARED_URI, photoUrls: [] }],
  ['Add photo', { photoUrl: null, photoUrls: [PREPARED_URI] }],
])('Save waits for the photo of "%s"', async (fieldButtonName, expectedValues) => {
  const settleCompression = await pressSaveWhilePreparing(fieldButtonName);

  await act(async () => settleCompression(PREPARED_URI));

  expect(onSubmit.mock.calls).toEqual([[expectedValues]]);
});

test('nothing is saved when the photo cannot be read', async () => {
  const settleCompression = await pressSaveWhilePreparing('Photo, Add photo');

  await act(async () => settleCompression(Promise.reject(new CallableError('unreadable-image'))));

  expect(onSubmit).not.toHaveBeenCalled();
});

test('nothing is saved when the user has left the form', async () => {
  const settleCompression = await pressSaveWhilePreparing('Photo, Add photo');
  screen.unmount();

  await act(async () => settleCompression(PREPARED_URI));

  expect(onSubmit).not.toHaveBeenCalled();
});
