import { toPoint } from '@crosspaws/domain/geo/point';
import {
  lostReportDetailsSchema,
  type LostReport,
  type LostReportDetails,
} from '@crosspaws/domain/lost-dogs/lost-report';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { getServerNow } from '../../lib/clock/server-clock';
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

  const { form, control, submitForm } = useZodForm({
    schema: lostReportDetailsSchema,
    defaultValues: { ...report, lastSeenPoint: toPoint(report) },
    fieldByErrorCode: { 'date-in-future': 'lastSeenAt' },
    onSubmit: saveReport,
  });

  // A new point with the old time would rank before the sightings that it supersedes.
  const hasMoved = !isEqual(useWatch({ control, name: 'lastSeenPoint' }), toPoint(report));
  useEffect(() => {
    if (hasMoved && form.getValues('lastSeenAt') === report.lastSeenAt) {
      form.setValue('lastSeenAt', getServerNow());
    }
  }, [hasMoved, form, report.lastSeenAt]);

  return { form, control, submitForm };
}
