import { FoundDogEditorScreen } from '../../screens/found-dogs/FoundDogEditorScreen';
import { FoundDogScreen } from '../../screens/found-dogs/FoundDogScreen';
import { MissingDogPickerScreen } from '../../screens/found-dogs/MissingDogPickerScreen';
import { LostDogsScreen } from '../../screens/lost-dogs/LostDogsScreen';
import { LostReportEditorScreen } from '../../screens/lost-dogs/LostReportEditorScreen';
import { LostReportScreen } from '../../screens/lost-dogs/LostReportScreen';
import { PosterScreen } from '../../screens/lost-dogs/PosterScreen';
import { SightingEditorScreen } from '../../screens/lost-dogs/SightingEditorScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export const lostDogScreens = (
  <>
    <Stack.Screen name="LostDogs" component={LostDogsScreen} />
    <Stack.Screen name="LostReport" component={LostReportScreen} />
    <Stack.Screen
      name="LostReportEditor"
      component={LostReportEditorScreen}
      options={FORM_OPTIONS}
    />
    <Stack.Screen name="SightingEditor" component={SightingEditorScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="Poster" component={PosterScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="MissingDogPicker" component={MissingDogPickerScreen} />
    <Stack.Screen name="FoundDog" component={FoundDogScreen} />
    <Stack.Screen name="FoundDogEditor" component={FoundDogEditorScreen} options={FORM_OPTIONS} />
  </>
);
