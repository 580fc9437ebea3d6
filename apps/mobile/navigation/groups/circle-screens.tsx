import { CircleEditorScreen } from '../../screens/circles/CircleEditorScreen';
import { CircleMembersScreen } from '../../screens/circles/CircleMembersScreen';
import { CircleScreen } from '../../screens/circles/CircleScreen';
import { CirclesScreen } from '../../screens/circles/CirclesScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export const circleScreens = (
  <>
    <Stack.Screen name="Circles" component={CirclesScreen} />
    <Stack.Screen name="Circle" component={CircleScreen} />
    <Stack.Screen name="CircleMembers" component={CircleMembersScreen} />
    <Stack.Screen name="CircleEditor" component={CircleEditorScreen} options={FORM_OPTIONS} />
  </>
);
