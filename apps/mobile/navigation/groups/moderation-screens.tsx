import { AbuseReportScreen } from '../../screens/moderation/AbuseReportScreen';
import { BlockedOwnersScreen } from '../../screens/moderation/BlockedOwnersScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export const moderationScreens = (
  <>
    <Stack.Screen name="BlockedOwners" component={BlockedOwnersScreen} />
    <Stack.Screen name="AbuseReport" component={AbuseReportScreen} options={FORM_OPTIONS} />
  </>
);
