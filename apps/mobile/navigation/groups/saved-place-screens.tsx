import { SavedPlaceEditorScreen } from '../../screens/saved-places/SavedPlaceEditorScreen';
import { SavedPlacesScreen } from '../../screens/saved-places/SavedPlacesScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export const savedPlaceScreens = (
  <>
    <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
    <Stack.Screen
      name="SavedPlaceEditor"
      component={SavedPlaceEditorScreen}
      options={FORM_OPTIONS}
    />
  </>
);
