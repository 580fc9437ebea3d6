import { getSeedEmail } from '../../../dev/seed/logins';
import { REMOTE_OWNER } from '../../../dev/seed/owners';
import { getButton, getField } from '../../support/browser/locators';
import { openScreen, setOnline } from '../../support/browser/preview-page';
import { captureWithText } from '../capture-with-text';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'listings',
    email: 'ana@example.com',
    async run(context) {
      const { page, t, captureScreen } = context;

      await openScreen(page, 'Adoption');
      await captureWithText(context, 'Alfajor', 'browse');
      await getButton(page, t('adoption:myApplications.title')).click();
      await captureWithText(context, 'Pepa', 'my-applications');
      await page.getByRole('button', { name: 'Pepa' }).click();
      await page.getByRole('button', { name: 'Gabriela Costa' }).waitFor();
      await captureWithText(context, t('adoption:notice.accepted.title'), 'listing-accepted');
      await getButton(page, t('adoption:withdraw.action')).scrollIntoViewIfNeeded();
      await captureScreen('own-application');

      await openScreen(page, 'MyListings');
      await captureWithText(
        context,
        t('adoption:applications.unanswered', { count: 2 }),
        'my-listings',
      );
      await page.getByRole('button', { name: 'Tito' }).click();
      await captureWithText(context, t('adoption:notice.confirm.title'), 'listing-own');
      await openScreen(page, 'ListingApplications', { listingId: 'adopt-nube' });
      await captureWithText(context, 'Emma Larsson', 'applications');

      await openScreen(page, 'Listing', { listingId: 'adopt-brisa' });
      await getButton(page, t('adoption:listing.apply')).waitFor();
      await captureWithText(context, 'Valentina Rossi', 'listing');
      await getButton(page, t('adoption:listing.apply')).click();
      await getField(page, t('adoption:apply.message')).waitFor();
      await captureScreen('application-editor');
      await openScreen(page, 'ListingEditor', { listingId: 'adopt-nube' });
      await captureWithText(context, t('adoption:editor.description'), 'listing-editor');
      await getField(page, t('adoption:editor.description')).scrollIntoViewIfNeeded();
      await captureScreen('listing-editor-attributes');
    },
  },
  {
    name: 'empty',
    email: 'carla@example.com',
    async run(context) {
      const { page, t } = context;

      await openScreen(page, 'Adoption');
      await getButton(page, t('adoption:filters.title')).click();
      await page.getByRole('radio', { name: t('dogs:size.large') }).click();
      await captureWithText(context, t('adoption:filters.clear'), 'filters');
      await page.getByRole('radio', { name: t('adoption:filters.ageGroups.puppy') }).click();
      await getButton(page, t('adoption:filters.show', { count: 0 })).click();
      await captureWithText(context, t('adoption:filters.emptyTitle'), 'no-matches');
      await openScreen(page, 'MyApplications');
      await captureWithText(context, t('adoption:myApplications.emptyTitle'), 'no-applications');
      await openScreen(page, 'MyListings');
      await captureWithText(context, t('adoption:myListings.emptyTitle'), 'no-listings');
      await openScreen(page, 'ListingEditor', {});
      await getButton(page, t('actions.save')).click();
      await captureWithText(context, t('form.checkFields'), 'listing-editor-invalid');
      await getButton(page, t('actions.cancel')).click();

      await setOnline(page, false);
      await openScreen(page, 'Listing', { listingId: 'adopt-mora' });
      await captureWithText(context, t('offline:load.offlineTitle'), 'offline');
    },
  },
  {
    name: 'no-applicants',
    email: 'camila@example.com',
    async run(context) {
      const { page, t } = context;

      await openScreen(page, 'ListingApplications', { listingId: 'adopt-menta' });
      await captureWithText(context, t('adoption:applications.emptyTitle'), 'no-applicants');
    },
  },
  {
    name: 'remote',
    email: getSeedEmail(REMOTE_OWNER.uid),
    position: REMOTE_OWNER.home,
    async run(context) {
      const { page, t } = context;

      await openScreen(page, 'Adoption');
      await captureWithText(context, t('adoption:browse.emptyTitle'), 'browse-empty');
    },
  },
];
