import {
  abuseReportDetailsSchema,
  type AbuseReportDetails,
  type ReportTarget,
} from '@crosspaws/domain/moderation/abuse-report';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { buildAbuseReportCreation } from '../../lib/moderation/moderation-writes';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';

export function useAbuseReportViewModel({ ownerId, collectionPath, documentId }: ReportTarget) {
  const { t } = useTranslation(['moderation', 'common']);
  const { outbox, services } = useSession();
  const navigation = useAppNavigation();

  async function sendReport(details: AbuseReportDetails) {
    const input = { id: randomUUID(), ownerId, collectionPath, documentId, ...details };
    const outcome = await outbox.submitWrite(buildAbuseReportCreation(input));
    navigation.goBack();
    services.dialogs.showMessage({
      title: t('report.sentTitle'),
      message: outcome === 'sent' ? t('report.sentMessage') : t('report.queuedMessage'),
      dismissLabel: t('common:actions.ok'),
    });
  }

  return useZodForm({
    schema: abuseReportDetailsSchema,
    defaultValues: { note: '' },
    onSubmit: sendReport,
  });
}
