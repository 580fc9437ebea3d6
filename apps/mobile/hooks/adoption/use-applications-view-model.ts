import type { Application } from '@crosspaws/domain/adoption/application';
import type { Listing } from '@crosspaws/domain/adoption/listing';
import { getPairId } from '@crosspaws/domain/core/fields';
import { useTranslation } from 'react-i18next';
import { getListingApplicationsQuery } from '../../lib/adoption/adoption-queries';
import { buildApplicationAnswer } from '../../lib/adoption/adoption-writes';
import { useAction } from '../core/use-action';
import { useAppNavigation } from '../core/use-app-navigation';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';
import { useBlockedUids } from '../moderation/use-blocked-uids';

const STATUS_ORDER: Application['status'][] = ['accepted', 'submitted', 'declined'];

export function useApplicationsViewModel(listing: Listing) {
  const { t } = useTranslation('adoption');
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const { runAction } = useAction();
  const blockedUids = useBlockedUids();
  const list = useLiveList(getListingApplicationsQuery(listing.id, uid));
  const applications = list.items.filter(({ applicantId }) => !blockedUids.has(applicantId));
  const items = STATUS_ORDER.flatMap((status) =>
    applications.filter((application) => application.status === status),
  );

  function openChat({ applicantId }: Application) {
    navigation.navigate('Conversation', { conversationId: getPairId(uid, applicantId) });
  }

  async function confirmAnswer(application: Application, status: 'accepted' | 'declined') {
    const hasAnswered = await runAction(
      () => outbox.submitWrite(buildApplicationAnswer(application, status)),
      {
        title: t(`applications.${status}.title`),
        message: t(`applications.${status}.message`, { name: listing.name }),
        confirmLabel: t(`applications.${status}.action`),
        isDestructive: status === 'declined',
      },
    );
    if (hasAnswered && status === 'accepted') openChat(application);
  }

  return { applications: { ...list, items }, confirmAnswer, openChat };
}
