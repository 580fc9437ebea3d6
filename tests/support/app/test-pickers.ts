import { getDocumentAsync, type DocumentPickerResult } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { readTestPhoto, TEST_PHOTO_SIZE } from '../test-photo';

type AddFile = (content: Uint8Array<ArrayBuffer>) => string;

interface TestDocument {
  name: string;
  mimeType: string;
  sizeBytes: number;
}

const CANCELLED_RESULT = { canceled: true, assets: null } as const;

/** Every image is re-encoded as a new copy of the test photo. */
function mockImageManipulator(addFile: AddFile): void {
  const image = {
    ...TEST_PHOTO_SIZE,
    saveAsync: () => Promise.resolve({ ...TEST_PHOTO_SIZE, uri: addFile(readTestPhoto()) }),
    release: jest.fn(),
  };
  const { ImageManipulator } = jest.requireMock<{ ImageManipulator: { manipulate: jest.Mock } }>(
    'expo-image-manipulator',
  );
  ImageManipulator.manipulate.mockReturnValue({
    resize: jest.fn().mockReturnThis(),
    renderAsync: () => Promise.resolve(image),
    release: jest.fn(),
  });
}

function setCameraPermission(isGranted: boolean): void {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({
    status: isGranted ? PermissionStatus.GRANTED : PermissionStatus.DENIED,
    granted: isGranted,
    canAskAgain: isGranted,
    expires: 'never',
  });
}

/** A picker returns the next supplied result, or is cancelled when there is none. */
export function createTestPickers(addFile: AddFile) {
  const photoResults: ImagePickerResult[] = [];
  const documentResults: DocumentPickerResult[] = [];
  const takePhotoResult = () => Promise.resolve(photoResults.shift() ?? CANCELLED_RESULT);
  const takeDocumentResult = () => Promise.resolve(documentResults.shift() ?? CANCELLED_RESULT);

  jest.mocked(launchCameraAsync).mockImplementation(takePhotoResult);
  jest.mocked(launchImageLibraryAsync).mockImplementation(takePhotoResult);
  jest.mocked(getDocumentAsync).mockImplementation(takeDocumentResult);
  setCameraPermission(true);
  mockImageManipulator(addFile);

  return {
    supplyPhotos(count = 1) {
      const assets = Array.from({ length: count }, () => ({
        ...TEST_PHOTO_SIZE,
        uri: addFile(readTestPhoto()),
      }));
      photoResults.push({ canceled: false, assets });
    },
    supplyDocument({ name, mimeType, sizeBytes }: TestDocument) {
      const uri = addFile(new Uint8Array(Buffer.alloc(sizeBytes, '%PDF-')));
      const asset = { uri, name, mimeType, size: sizeBytes, lastModified: Date.now() };
      documentResults.push({ canceled: false, assets: [asset] });
    },
    denyCameraPermission: () => setCameraPermission(false),
  };
}
