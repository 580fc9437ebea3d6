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
  </>
);
