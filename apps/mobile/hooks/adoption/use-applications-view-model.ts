import type { Application } from '@crosspaws/domain/adoption/application';
import type { Listing } from '@crosspaws/domain/adoption/listing';
import { useTranslation } from 'react-i18next';
import { getListingApplicationsQuery } from '../../lib/adoption/adoption-queries';
import { buildApplicationAnswer } from '../../lib/adoption/adoption-writes';
import { useOpenDirectChat } from '../chat/use-open-direct-chat';
import { useAction } from '../core/use-action';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

const STATUS_ORDER: Application['status'][] = ['accepted', 'submitted', 'declined'];

export function useApplicationsViewModel(listing: Listing) {
  const { t } = useTranslation('adoption');
  const { uid, outbox } = useSession();
  const openDirectChat = useOpenDirectChat();
  const { runAction } = useAction();
  const list = useLiveList(getListingApplicationsQuery(listing.id, uid));
  const items = STATUS_ORDER.flatMap((status) =>
    list.items.filter((application) => application.status === status),
  );

  function openChat({ applicantId }: Application) {
    openDirectChat(applicantId);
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
