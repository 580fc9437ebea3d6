import { getButton, getField } from '../../support/browser/locators';
import { openScreen } from '../../support/browser/preview-page';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'safety',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      const name = 'Pablo Etcheverry';
      await openScreen(page, 'BlockedOwners');
      await getButton(page, t('moderation:unblock.action', { name })).waitFor();
      await captureScreen('blocked');

      await openScreen(page, 'OwnerProfile', { ownerId: 'pablo' });
      await page.getByText(t('moderation:blocked.profileTitle', { name })).waitFor();
      await captureScreen('blocked-profile');

      await openScreen(page, 'OwnerProfile', { ownerId: 'santiago' });
      await getButton(page, t('friends:actions.add')).waitFor();
      await getButton(page, t('common:actions.more')).click();
      await getButton(page, t('moderation:report.action')).waitFor();
      await captureScreen('menu');

      await getButton(page, t('moderation:report.action')).click();
      await page.getByRole('radio', { name: t('moderation:report.reasons.scam') }).click();
      await getField(page, t('moderation:report.noteLabel')).fill('He asked me for a deposit.');
      await captureScreen('report');
    },
  },
  {
    name: 'own-posts',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'OwnPosts');
      await page.getByRole('radio', { name: t('posts:own.comment.label') }).click();
      await page.getByText('6:30 at the usual bench').waitFor();
      await captureScreen('own-comments');

      await openScreen(page, 'Post', { postId: 'post-found-lead' });
      await page
        .getByRole('button', { name: new RegExp(t('posts:comment.menu', { name: 'Mateo.*' })) })
        .click();
      await getButton(page, t('posts:comment.delete')).waitFor();
      await captureScreen('comment-menu');
    },
  },
  {
    name: 'empty',
    email: 'carla@example.com',
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'BlockedOwners');
      await page.getByText(t('moderation:blocked.emptyTitle')).waitFor();
      await captureScreen('blocked-empty');
    },
  },
];
