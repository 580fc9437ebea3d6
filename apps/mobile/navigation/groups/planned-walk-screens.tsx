import { InviteFriendsScreen } from '../../screens/planned-walks/InviteFriendsScreen';
import { PlannedWalkEditorScreen } from '../../screens/planned-walks/PlannedWalkEditorScreen';
import { PlannedWalkScreen } from '../../screens/planned-walks/PlannedWalkScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export const plannedWalkScreens = (
  <>
    <Stack.Screen name="PlannedWalk" component={PlannedWalkScreen} />
    <Stack.Screen name="InviteFriends" component={InviteFriendsScreen} />
    <Stack.Screen
      name="PlannedWalkEditor"
      component={PlannedWalkEditorScreen}
      options={FORM_OPTIONS}
    />
  </>
);
