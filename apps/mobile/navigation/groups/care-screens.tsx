import { CareCardEditorScreen } from '../../screens/care/CareCardEditorScreen';
import { DogCareScreen } from '../../screens/care/DogCareScreen';
import { MedicationEditorScreen } from '../../screens/care/MedicationEditorScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export const careScreens = (
  <>
    <Stack.Screen name="DogCare" component={DogCareScreen} />
    <Stack.Screen
      name="MedicationEditor"
      component={MedicationEditorScreen}
      options={FORM_OPTIONS}
    />
    <Stack.Screen name="CareCardEditor" component={CareCardEditorScreen} options={FORM_OPTIONS} />
  </>
);
