import { FriendsScreen } from '../../screens/friends/FriendsScreen';
import { OwnerProfileScreen } from '../../screens/friends/OwnerProfileScreen';
import { Stack } from '../stack';

export const friendScreens = (
  <>
    <Stack.Screen name="Friends" component={FriendsScreen} />
    <Stack.Screen name="OwnerProfile" component={OwnerProfileScreen} />
  </>
);
