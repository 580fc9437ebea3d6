import { EventEditorScreen } from '../../screens/events/EventEditorScreen';
import { EventScreen } from '../../screens/events/EventScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export const eventScreens = (
  <>
    <Stack.Screen name="Event" component={EventScreen} />
    <Stack.Screen name="EventEditor" component={EventEditorScreen} options={FORM_OPTIONS} />
  </>
);
