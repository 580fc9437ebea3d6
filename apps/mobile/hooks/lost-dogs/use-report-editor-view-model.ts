import { toPoint } from '@crosspaws/domain/geo/point';
import {
  lostReportDetailsSchema,
  type LostReport,
  type LostReportDetails,
} from '@crosspaws/domain/lost-dogs/lost-report';
import { buildReportUpdate } from '../../lib/lost-dogs/lost-dog-writes';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';

export function useReportEditorViewModel(report: LostReport) {
  const { outbox } = useSession();
  const navigation = useAppNavigation();

  async function saveReport(details: LostReportDetails) {
    await outbox.submitWrite(buildReportUpdate(report, details));
    navigation.goBack();
  }

  return useZodForm({
    schema: lostReportDetailsSchema,
    defaultValues: { ...report, lastSeenPoint: toPoint(report) },
    fieldByErrorCode: { 'date-in-future': 'lastSeenAt' },
    onSubmit: saveReport,
  });
}
