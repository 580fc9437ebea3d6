import { getSeedEmail } from '../../../dev/seed/logins';
import { REMOTE_OWNER } from '../../../dev/seed/owners';
import { getButton, getField } from '../../support/browser/locators';
import { openScreen, setOnline } from '../../support/browser/preview-page';
import { captureWithText } from '../capture-with-text';
import type { Scenario, ScenarioContext } from '../scenario';

async function capturePosts(context: ScenarioContext): Promise<void> {
  const { page, t } = context;

  await openScreen(page, 'Tabs', { screen: 'Community' });
  await captureWithText(context, 'Rafael Lima', 'tab');
  await page.getByRole('button', { name: 'Waffle finally' }).click();
  await captureWithText(context, 'Hernán Cabrera', 'post');
  await openScreen(page, 'PostEditor', {});
  await captureWithText(context, 'Shy dogs club', 'post-editor');
  await getButton(page, t('actions.cancel')).click();
}

async function captureCircles(context: ScenarioContext): Promise<void> {
  const { page, t } = context;

  await openScreen(page, 'Circles');
  await page.getByText('Villa Biarritz regulars').waitFor();
  await captureWithText(context, t('circles:members.requestCount', { count: 2 }), 'circles');
  await page.getByRole('button', { name: 'Rambla early walkers' }).click();
  await captureWithText(context, 'Valentina Rossi', 'circle');
  await openScreen(page, 'CircleMembers', { circleId: 'circle-early-walkers' });
  await captureWithText(context, 'Gabriela Costa', 'circle-members');
  await openScreen(page, 'Circle', { circleId: 'circle-instituto' });
  await captureWithText(context, 'Natalia Sosa', 'circle-locked');
  await openScreen(page, 'Circle', { circleId: 'circle-puppies' });
  await captureWithText(context, 'Tomás Ferreira', 'circle-pending');
  await openScreen(page, 'CircleEditor', {});
  await captureWithText(context, t('circles:editor.privacyTitle'), 'circle-editor');
  await getButton(page, t('actions.cancel')).click();
}

async function captureSitting(context: ScenarioContext): Promise<void> {
  const { page, t } = context;

  await openScreen(page, 'SitRequests');
  await captureWithText(context, 'already met', 'sitting');
  await page.getByRole('radio', { name: t('sit-requests:ownOffers.title') }).click();
  await captureWithText(context, t('sit-requests:state.notChosen'), 'sitting-own-offers');
  await page.getByRole('radio', { name: t('sit-requests:ownRequests.title') }).click();
  await captureWithText(context, t('sit-requests:offers.count', { count: 3 }), 'sitting-own');
  await page.getByRole('button', { name: 'wedding in Colonia' }).click();
  await captureWithText(context, 'Shy dogs club', 'sit-request-own');
  await openScreen(page, 'SitRequest', { requestId: 'sit-pipa' });
  await captureWithText(context, 'Dachshund', 'sit-request-accepted');
  await openScreen(page, 'SitRequest', { requestId: 'sit-milo' });
  await getButton(page, t('sit-requests:offer.title')).waitFor();
  await page.getByRole('button', { name: 'Beagle' }).waitFor();
  await captureWithText(context, 'Joaquín Viera', 'sit-request');
  await getButton(page, t('sit-requests:offer.title')).click();
  await captureWithText(context, t('sit-requests:offer.message'), 'sit-offer-editor');
  await openScreen(page, 'SitRequestEditor', {});
  await captureWithText(context, 'Shy dogs club', 'sit-request-editor');
}

export const scenarios: Scenario[] = [
  {
    name: 'content',
    email: 'ana@example.com',
    async run(context) {
      await capturePosts(context);
      await captureCircles(context);
      await captureSitting(context);
    },
  },
  {
    name: 'empty',
    email: 'carla@example.com',
    async run(context) {
      const { page, t } = context;

      await openScreen(page, 'Post', { postId: 'post-fountain' });
      await captureWithText(context, t('posts:comment.emptyTitle'), 'no-comments');
      await openScreen(page, 'SitRequests');
      await page.getByRole('radio', { name: t('sit-requests:ownRequests.title') }).click();
      await captureWithText(context, t('sit-requests:ownRequests.emptyTitle'), 'no-requests');
      await openScreen(page, 'SitRequestEditor', {});
      await captureWithText(context, t('sit-requests:editor.noDogTitle'), 'no-dog');

      await setOnline(page, false);
      await openScreen(page, 'Circles');
      await captureWithText(context, t('offline:load.offlineTitle'), 'offline');
    },
  },
  {
    name: 'no-replies',
    email: 'paula@example.com',
    async run(context) {
      const { page, t } = context;

      await openScreen(page, 'Circle', { circleId: 'circle-puppies' });
      await captureWithText(context, t('circles:feed.emptyTitle'), 'circle-empty');
      await openScreen(page, 'SitRequest', { requestId: 'sit-pecas' });
      await captureWithText(context, t('sit-requests:offers.emptyMessage'), 'no-offers');
    },
  },
  {
    name: 'remote',
    email: getSeedEmail(REMOTE_OWNER.uid),
    position: REMOTE_OWNER.home,
    async run(context) {
      const { page, t } = context;

      await openScreen(page, 'Tabs', { screen: 'Community' });
      await captureWithText(context, t('posts:feed.emptyTitle'), 'tab-empty');
      await openScreen(page, 'Circles');
      await captureWithText(context, t('circles:browse.emptyTitle'), 'circles-empty');
      await getButton(page, t('actions.back')).click();
      await openScreen(page, 'SitRequests');
      await captureWithText(context, t('sit-requests:browse.emptyTitle'), 'sitting-empty');
      await page.getByRole('radio', { name: t('sit-requests:ownOffers.title') }).click();
      await captureWithText(context, t('sit-requests:ownOffers.emptyTitle'), 'no-own-offers');
      await getButton(page, t('actions.back')).click();

      // The page closes while offline, so the post never reaches the seeded data.
      await setOnline(page, false);
      await getButton(page, t('posts:feed.emptyAction')).click();
      await getField(page, t('posts:editor.text')).fill('Anyone walking on Playa Mansa tonight?');
      await getButton(page, t('posts:editor.publish')).click();
      await captureWithText(context, t('status.waitingForConnection'), 'tab-offline');
    },
  },
];
