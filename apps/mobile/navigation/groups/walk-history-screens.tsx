import { RecordedWalkScreen } from '../../screens/walk-history/RecordedWalkScreen';
import { WalkHistoryScreen } from '../../screens/walk-history/WalkHistoryScreen';
import { Stack } from '../stack';

export const walkHistoryScreens = (
  <>
    <Stack.Screen name="WalkHistory" component={WalkHistoryScreen} />
    <Stack.Screen name="RecordedWalk" component={RecordedWalkScreen} />
  </>
);
