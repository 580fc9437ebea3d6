import { AdoptionScreen } from '../../screens/adoption/AdoptionScreen';
import { ApplicationEditorScreen } from '../../screens/adoption/ApplicationEditorScreen';
import { ListingApplicationsScreen } from '../../screens/adoption/ListingApplicationsScreen';
import { ListingEditorScreen } from '../../screens/adoption/ListingEditorScreen';
import { ListingScreen } from '../../screens/adoption/ListingScreen';
import { MyApplicationsScreen } from '../../screens/adoption/MyApplicationsScreen';
import { MyListingsScreen } from '../../screens/adoption/MyListingsScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export const adoptionScreens = (
  <>
    <Stack.Screen name="Adoption" component={AdoptionScreen} />
    <Stack.Screen name="Listing" component={ListingScreen} />
    <Stack.Screen name="ListingApplications" component={ListingApplicationsScreen} />
    <Stack.Screen name="MyListings" component={MyListingsScreen} />
    <Stack.Screen name="MyApplications" component={MyApplicationsScreen} />
    <Stack.Screen name="ListingEditor" component={ListingEditorScreen} options={FORM_OPTIONS} />
    <Stack.Screen
      name="ApplicationEditor"
      component={ApplicationEditorScreen}
      options={FORM_OPTIONS}
    />
  </>
);
