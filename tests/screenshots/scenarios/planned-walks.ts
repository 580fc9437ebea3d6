import { SEED_OWNERS } from '../../../dev/seed/owners';
import { getButton } from '../../support/browser/locators';
import { openScreen, setOnline } from '../../support/browser/preview-page';
import { captureWithText } from '../capture-with-text';
import type { Scenario } from '../scenario';

const [ana] = SEED_OWNERS;

export const scenarios: Scenario[] = [
  {
    name: 'detail',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'PlannedWalk', { walkId: 'thor-quiet' });
      await page.getByRole('heading', { name: 'Bruno' }).first().waitFor();
      await captureScreen('invited');

      await openScreen(page, 'PlannedWalk', { walkId: 'lighthouse-loop' });
      await page.getByRole('heading', { name: 'Gabriela' }).first().waitFor();
      await captureScreen('cancelled');

      await openScreen(page, 'PlannedWalk', { walkId: 'rodo-sunset' });
      await page.getByRole('heading', { name: 'Elena' }).first().waitFor();
      await captureScreen('participant');

      await getButton(page, t('events:place.walkThere')).click();
      await page.getByRole('heading', { name: 'Parque José Enrique Rodo' }).waitFor();
      await captureScreen('walk-there');

      await openScreen(page, 'PlannedWalk', { walkId: 'ana-morning' });
      await getButton(page, t('planned-walks:detail.cancel')).scrollIntoViewIfNeeded();
      await captureScreen('host');

      await getButton(page, t('planned-walks:invitations.title')).click();
      await getButton(
        page,
        t('planned-walks:invitations.inviteLabel', { name: 'Facundo Suárez' }),
      ).waitFor();
      await captureScreen('invitations');
    },
  },
  {
    name: 'guests',
    email: 'ana@example.com',
    async run(context) {
      const { page, t, captureScreen } = context;
      await openScreen(page, 'PlannedWalk', { walkId: 'varela-coffee' });
      await captureWithText(context, t('events:guestWarning.blockedTitle'), 'blocked-guest');

      await openScreen(page, 'PlannedWalk', { walkId: 'biarritz-evening' });
      await captureWithText(context, t('planned-walks:detail.planAgain'), 'past');

      await openScreen(page, 'PlannedWalk', { walkId: 'rodo-sunset' });
      await page.getByRole('checkbox').first().scrollIntoViewIfNeeded();
      await captureScreen('dog-choice');
      await getButton(page, t('planned-walks:detail.leave')).scrollIntoViewIfNeeded();
      await captureScreen('dogs');
    },
  },
  {
    name: 'editor',
    email: 'ana@example.com',
    position: ana.home,
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'PlannedWalkEditor', {});
      await getButton(page, t('actions.save')).waitFor();
      await captureScreen('editor');

      await page.getByRole('button', { name: t('events:place.placeholder') }).click();
      await page.getByText(t('walking:picker.parks')).waitFor();
      await captureScreen('places');

      await page.getByRole('button', { name: t('events:place.dropPin') }).click();
      await getButton(page, t('navigation:pointPicker.confirm')).click();
      await getButton(page, t('actions.save')).click();
      await getButton(page, t('events:place.meetAtPark')).waitFor();
      await captureScreen('near-home');

      // Saved offline, so that the walk never reaches the seeded backend.
      await getButton(page, t('events:place.meetAtPark')).click();
      await setOnline(page, false);
      await getButton(page, t('actions.save')).click();
      await page.getByRole('heading', { name: t('planned-walks:ownWalk') }).waitFor();
      await captureScreen('offline');
    },
  },
  {
    name: 'first-walk',
    email: 'carla@example.com',
    async run(context) {
      const { page, t } = context;
      await openScreen(page, 'PlannedWalkEditor', {});
      await page.getByRole('button', { name: t('events:place.placeholder') }).click();
      await page.getByRole('button', { name: t('events:place.dropPin') }).click();
      await captureWithText(context, t('navigation:pointPicker.confirm'), 'map-pin');
      await getButton(page, t('navigation:pointPicker.confirm')).click();

      await setOnline(page, false);
      await getButton(page, t('actions.save')).click();
      await getButton(page, t('planned-walks:invitations.title')).click();
      await captureWithText(context, t('planned-walks:invitations.emptyTitle'), 'no-friends');
    },
  },
];
