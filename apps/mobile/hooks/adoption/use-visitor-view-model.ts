import { listingCollection, type Listing } from '@crosspaws/domain/adoption/listing';
import { useTranslation } from 'react-i18next';
import { getOwnApplicationQuery } from '../../lib/adoption/adoption-queries';
import { buildApplicationWithdrawal } from '../../lib/adoption/adoption-writes';
import { useOpenDirectChat } from '../chat/use-open-direct-chat';
import { useAction } from '../core/use-action';
import { useAppNavigation } from '../core/use-app-navigation';
import { useLiveDocument } from '../core/use-live-document';
import { useSession } from '../core/use-session';
import { useSafetyMenuItems } from '../moderation/use-safety-menu-items';

/** Another owner's listing, as the user sees it. */
export function useVisitorViewModel({ id: listingId, listerId, name, status }: Listing) {
  const { t } = useTranslation('adoption');
  const { uid, outbox } = useSession();
  const { runAction } = useAction();
  const navigation = useAppNavigation();
  const openDirectChat = useOpenDirectChat();
  const ownApplication = useLiveDocument(getOwnApplicationQuery(listingId, uid));
  const menuItems = useSafetyMenuItems({
    ownerId: listerId,
    collectionPath: listingCollection.path,
    documentId: listingId,
  });
  const application = ownApplication.document;
  const applicationStatus = application?.writeStatus === 'failed' ? undefined : application?.status;
  const closedKind = applicationStatus === 'accepted' ? 'adoptedByUser' : 'adopted';
  const noticeKind = status === 'adopted' ? closedKind : (applicationStatus ?? status);
  const canWithdraw = noticeKind === 'submitted' || noticeKind === 'accepted';

  async function confirmWithdrawal() {
    if (!application || !canWithdraw) return;
    await runAction(() => outbox.submitWrite(buildApplicationWithdrawal(application, noticeKind)), {
      title: t('withdraw.title', { name }),
      message: t(`withdraw.${noticeKind}`),
      confirmLabel: t('withdraw.confirm'),
    });
  }

  return {
    application,
    noticeKind: noticeKind === 'available' ? null : noticeKind,
    canApply: noticeKind === 'available' && ownApplication.status !== 'loading',
    canWithdraw,
    confirmWithdrawal,
    menuItems,
    openApplicationEditor: () => navigation.navigate('ApplicationEditor', { listingId }),
    openChat: () => openDirectChat(listerId),
  } as const;
}
