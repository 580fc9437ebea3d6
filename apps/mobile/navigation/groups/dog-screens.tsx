import { DogEditorScreen } from '../../screens/dogs/DogEditorScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export const dogScreens = (
  <>
    <Stack.Screen name="DogEditor" component={DogEditorScreen} options={FORM_OPTIONS} />
  </>
);
