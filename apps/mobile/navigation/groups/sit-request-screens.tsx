import { SitOfferEditorScreen } from '../../screens/sit-requests/SitOfferEditorScreen';
import { SitRequestEditorScreen } from '../../screens/sit-requests/SitRequestEditorScreen';
import { SitRequestScreen } from '../../screens/sit-requests/SitRequestScreen';
import { SitRequestsScreen } from '../../screens/sit-requests/SitRequestsScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export const sitRequestScreens = (
  <>
    <Stack.Screen name="SitRequests" component={SitRequestsScreen} />
    <Stack.Screen name="SitRequest" component={SitRequestScreen} />
    <Stack.Screen
      name="SitRequestEditor"
      component={SitRequestEditorScreen}
      options={FORM_OPTIONS}
    />
    <Stack.Screen name="SitOfferEditor" component={SitOfferEditorScreen} options={FORM_OPTIONS} />
  </>
);
