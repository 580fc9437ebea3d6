import { getButton, getField } from '../../../tests/support/browser/locators';
import { openScreen, setOnline } from '../../../tests/support/browser/preview-page';
import type { Scenario } from '../scenario';

type ScenarioTools = Parameters<Scenario['run']>[0];

async function captureWithText(
  { page, captureScreen }: ScenarioTools,
  text: string,
  screenName: string,
) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(screenName);
}

export const scenarios: Scenario[] = [
  {
    name: 'listings',
    email: 'ana@example.com',
    async run(tools) {
      const { page, t, captureScreen } = tools;

      await openScreen(page, 'Adoption');
      await captureWithText(tools, 'Alfajor', 'browse');
      await getButton(page, t('adoption:myApplications.title')).click();
      await captureWithText(tools, 'Pepa', 'my-applications');
      await page.getByRole('button', { name: 'Pepa' }).click();
      await page.getByRole('button', { name: 'Gabriela Costa' }).waitFor();
      await captureWithText(tools, t('adoption:notice.accepted.title'), 'listing-accepted');

      await openScreen(page, 'MyListings');
      await captureWithText(
        tools,
        t('adoption:applications.unanswered', { count: 2 }),
        'my-listings',
      );
      await page.getByRole('button', { name: 'Tito' }).click();
      await captureWithText(tools, t('adoption:notice.confirm.title'), 'listing-own');
      await openScreen(page, 'ListingApplications', { listingId: 'adopt-nube' });
      await captureWithText(tools, 'Emma Larsson', 'applications');

      await openScreen(page, 'Listing', { listingId: 'adopt-brisa' });
      await getButton(page, t('adoption:listing.apply')).waitFor();
      await captureWithText(tools, 'Valentina Rossi', 'listing');
      await getButton(page, t('adoption:listing.apply')).click();
      await getField(page, t('adoption:apply.message')).waitFor();
      await captureScreen('application-editor');
      await openScreen(page, 'ListingEditor', { listingId: 'adopt-nube' });
      await captureWithText(tools, t('adoption:editor.description'), 'listing-editor');
    },
  },
  {
    name: 'empty',
    email: 'carla@example.com',
    async run(tools) {
      const { page, t } = tools;

      await openScreen(page, 'Adoption');
      await page.getByRole('radio', { name: t('dogs:size.large') }).click();
      await page.getByRole('radio', { name: t('adoption:filters.ageGroups.puppy') }).click();
      await captureWithText(tools, t('adoption:filters.emptyTitle'), 'no-matches');
      await openScreen(page, 'MyApplications');
      await captureWithText(tools, t('adoption:myApplications.emptyTitle'), 'no-applications');
      await openScreen(page, 'MyListings');
      await captureWithText(tools, t('adoption:myListings.emptyTitle'), 'no-listings');

      await setOnline(page, false);
      await openScreen(page, 'Listing', { listingId: 'adopt-mora' });
      await captureWithText(tools, t('offline:load.offlineTitle'), 'offline');
    },
  },
];
