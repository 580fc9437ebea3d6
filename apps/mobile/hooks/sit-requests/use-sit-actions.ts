import type { SitOffer } from '@crosspaws/domain/sit-requests/sit-offer';
import type { SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { useTranslation } from 'react-i18next';
import { formatSitDogNames } from '../../lib/sit-requests/sit-text';
import {
  buildSitDatesConfirmation,
  buildSitOfferAcceptance,
  buildSitOfferWithdrawal,
  buildSitRequestClosure,
} from '../../lib/sit-requests/sit-writes';
import { useOpenDirectChat } from '../chat/use-open-direct-chat';
import { useAction } from '../core/use-action';
import { useSession } from '../core/use-session';

export function useSitActions(request: SitRequest) {
  const { t } = useTranslation('sit-requests');
  const { outbox } = useSession();
  const openChat = useOpenDirectChat();
  const { runAction } = useAction();
  const dogName = formatSitDogNames(request);

  async function confirmAcceptance(offer: SitOffer, helperName: string) {
    const isAccepted = await runAction(
      () => outbox.submitWrite(buildSitOfferAcceptance(request, offer)),
      {
        title: t('accept.title', { name: helperName, dogName }),
        message: t('accept.message'),
        confirmLabel: t('accept.action'),
        isDestructive: false,
      },
    );
    if (isAccepted) openChat(offer.helperId);
  }

  function confirmWithdrawal(offer: SitOffer) {
    return runAction(() => outbox.submitWrite(buildSitOfferWithdrawal(request, offer)), {
      title: t('withdraw.title'),
      message: t(`withdraw.message.${offer.status}`, { dogName }),
      confirmLabel: t('withdraw.action'),
    });
  }

  function confirmDates(offer: SitOffer) {
    return runAction(() => outbox.submitWrite(buildSitDatesConfirmation(request, offer)));
  }

  function confirmClosure() {
    return runAction(() => outbox.submitWrite(buildSitRequestClosure(request)), {
      title: t('close.title'),
      message: t('close.message', { dogName }),
      confirmLabel: t('close.action'),
    });
  }

  return { openChat, confirmAcceptance, confirmWithdrawal, confirmDates, confirmClosure };
}
