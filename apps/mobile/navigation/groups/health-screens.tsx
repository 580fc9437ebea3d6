import { HealthRecordEditorScreen } from '../../screens/health/HealthRecordEditorScreen';
import { HealthRecordsScreen } from '../../screens/health/HealthRecordsScreen';
import { VaccinationCardScreen } from '../../screens/health/VaccinationCardScreen';
import { VaccinationEditorScreen } from '../../screens/health/VaccinationEditorScreen';
import { WeightHistoryScreen } from '../../screens/health/WeightHistoryScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export const healthScreens = (
  <>
    <Stack.Screen name="HealthRecords" component={HealthRecordsScreen} />
    <Stack.Screen name="WeightHistory" component={WeightHistoryScreen} />
    <Stack.Screen
      name="HealthRecordEditor"
      component={HealthRecordEditorScreen}
      options={FORM_OPTIONS}
    />
    <Stack.Screen name="VaccinationCard" component={VaccinationCardScreen} />
    <Stack.Screen
      name="VaccinationEditor"
      component={VaccinationEditorScreen}
      options={FORM_OPTIONS}
    />
  </>
);
