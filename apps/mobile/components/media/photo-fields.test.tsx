import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import '../../lib/i18n/i18n';
import { PhotoField } from './PhotoField';
import { PhotoListField } from './PhotoListField';

const mockPreparePhotos = jest.fn();

jest.mock('../../hooks/core/use-services', () => ({ useServices: () => ({}) }));
jest.mock('../../hooks/media/use-photo-picker', () => ({
  usePhotoPicker: () => ({ preparePhotos: mockPreparePhotos, isProcessing: false }),
}));
jest.mock('../ui/Icon', () => ({ Icon: () => null }));

async function pressButtons(...names: string[]) {
  for (const name of names) await fireEventAsync.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  // On iOS the sheet waits for a native dismissal event.
  jest.replaceProperty(Platform, 'OS', 'android');
  mockPreparePhotos
    .mockReset()
    .mockImplementation(async (_source, _maxCount, onPrepared) => onPrepared(['file:///new.jpg']));
});

describe('PhotoField', () => {
  function Form({ photoUrl }: { photoUrl: string | null }) {
    const { control } = useForm({ defaultValues: { photoUrl } });
    return <PhotoField control={control} name="photoUrl" label="Photo" shape="wide" />;
  }

  test('takes the picked photo as its value', async () => {
    render(<Form photoUrl={null} />);

    await pressButtons('Photo, Add photo', 'Take photo');

    expect(screen.getByRole('button', { name: 'Photo, Change photo' })).toBeOnTheScreen();
  });

  test('keeps its photo when the picker is cancelled', async () => {
    mockPreparePhotos.mockResolvedValue(true);
    render(<Form photoUrl="file:///old.jpg" />);

    await pressButtons('Photo, Change photo', 'Choose from library');

    expect(screen.getByRole('button', { name: 'Photo, Change photo' })).toBeOnTheScreen();
  });

  test('removes its photo', async () => {
    render(<Form photoUrl="file:///old.jpg" />);

    await pressButtons('Photo, Change photo', 'Remove photo');

    expect(screen.getByRole('button', { name: 'Photo, Add photo' })).toBeOnTheScreen();
  });
});

describe('PhotoListField', () => {
  function Form({ maxCount }: { maxCount: number }) {
    const { control } = useForm({ defaultValues: { photoUrls: ['file:///old.jpg'] } });
    return <PhotoListField control={control} name="photoUrls" label="Photos" maxCount={maxCount} />;
  }

  test('limits the picker to the remaining count', async () => {
    render(<Form maxCount={4} />);

    await pressButtons('Add photo', 'Choose from library');

    expect(mockPreparePhotos).toHaveBeenCalledWith('library', 3, expect.any(Function));
  });

  test('hides the add button at maxCount', async () => {
    render(<Form maxCount={2} />);

    await pressButtons('Add photo', 'Take photo');

    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  test('removes a photo', async () => {
    render(<Form maxCount={2} />);

    await pressButtons('Remove photo 1');

    expect(screen.getByText('0 of 2')).toBeOnTheScreen();
  });
});
