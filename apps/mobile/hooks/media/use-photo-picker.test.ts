import { CallableError, ERROR_MESSAGES } from '@crosspaws/domain/core/errors';
import { act, renderHook } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { compressPhoto } from '../../lib/media/compress-photo';
import { usePhotoPicker, type PhotoSource } from './use-photo-picker';

const mockServices = {
  dialogs: { confirmAction: jest.fn(), showMessage: jest.fn() },
  system: { openSettings: jest.fn() },
};

jest.mock('expo-image-picker');
jest.mock('../../lib/media/compress-photo', () => ({ compressPhoto: jest.fn() }));
jest.mock('../core/use-services', () => ({ useServices: () => mockServices }));

const picker = jest.mocked(ImagePicker);

function setLibrarySelection(uris: string[]) {
  const assets = uris.map((uri) => ({ uri, width: 1, height: 1 }));
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
}

async function pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]> {
  const { result } = renderHook(usePhotoPicker);
  return await act(() => result.current.pickPhotos(source, maxCount));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(compressPhoto).mockImplementation(async (_files, uri) => `compressed-${uri}`);
});

test('returns at most maxCount compressed photos', async () => {
  setLibrarySelection(['a', 'b', 'c']);

  expect(await pickPhotos('library', 2)).toEqual(['compressed-a', 'compressed-b']);
});

test('returns nothing when the user cancels', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhotos('library', 1)).toEqual([]);
});

describe('with one unreadable photo', () => {
  beforeEach(() => {
    setLibrarySelection(['a', 'b']);
    jest.mocked(compressPhoto).mockRejectedValueOnce(new CallableError('unreadable-image'));
  });

  test('keeps the other photos', async () => {
    expect(await pickPhotos('library', 2)).toEqual(['compressed-b']);
  });

  test('shows the error', async () => {
    await pickPhotos('library', 2);

    expect(mockServices.dialogs.showMessage).toHaveBeenCalledWith(
      expect.objectContaining({ title: ERROR_MESSAGES['unreadable-image'] }),
    );
  });
});

test('leads to the settings when camera permission is denied', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({
    status: ImagePicker.PermissionStatus.DENIED,
    granted: false,
    canAskAgain: false,
    expires: 'never',
  });
  mockServices.dialogs.confirmAction.mockResolvedValue(true);

  await pickPhotos('camera', 1);

  expect(mockServices.system.openSettings).toHaveBeenCalled();
});
