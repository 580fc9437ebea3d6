import {
  abuseReportDetailsSchema,
  type AbuseReportDetails,
  type ReportTarget,
} from '@crosspaws/domain/moderation/abuse-report';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerNow } from '../../lib/clock/server-clock';
import { buildAbuseReportCreation } from '../../lib/moderation/moderation-writes';
import { findSeenText } from '../../lib/moderation/seen-text';
import { useProfile } from '../account/use-profile';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';
import { useBlockActions } from './use-block-actions';
import { useOwnBlock } from './use-own-blocks';

export function useAbuseReportViewModel(target: ReportTarget) {
  const { t } = useTranslation(['moderation', 'common']);
  const { uid, outbox, services, queryCache } = useSession();
  const navigation = useAppNavigation();
  const { confirmBlock } = useBlockActions();
  const author = useProfile(target.ownerId).document;
  const ownBlock = useOwnBlock(target.ownerId);
  // Read when the form opens, because the author can edit or delete the content meanwhile.
  const [seenText] = useState(() => findSeenText(queryCache, target));

  async function sendReport(details: AbuseReportDetails) {
    const receipt = { ...target, id: randomUUID(), reporterId: uid, createdAt: getServerNow() };
    const outcome = await outbox.submitWrite(buildAbuseReportCreation(receipt, details, seenText));
    navigation.goBack();

    const title = t('report.sentTitle');
    const message = outcome === 'sent' ? t('report.sentMessage') : t('report.queuedMessage');
    if (!author || ownBlock) {
      services.dialogs.showMessage({ title, message, dismissLabel: t('common:actions.ok') });
      return;
    }
    // The content's menu, which offers Block, is now hidden with the content.
    const name = author.displayName;
    await confirmBlock(author.id, name, {
      title,
      message: `${message}\n\n${t('block.title', { name })} ${t('block.message')}`,
      cancelLabel: t('report.skipBlock'),
    });
  }

  return useZodForm({
    schema: abuseReportDetailsSchema,
    defaultValues: { note: '' },
    onSubmit: sendReport,
  });
}
