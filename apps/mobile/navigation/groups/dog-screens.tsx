import { DogEditorScreen } from '../../screens/dogs/DogEditorScreen';
import { DogProfileScreen } from '../../screens/dogs/DogProfileScreen';
import { GalleryScreen } from '../../screens/gallery/GalleryScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export const dogScreens = (
  <>
    <Stack.Screen name="DogProfile" component={DogProfileScreen} />
    <Stack.Screen name="DogEditor" component={DogEditorScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="Gallery" component={GalleryScreen} />
  </>
);
