import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import type { HealthRecord, RecordKind } from '@crosspaws/domain/health/health-record';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { buildRecordDeletion, buildRecordSave } from '../../lib/health/health-writes';
import {
  createRecordFormSchema,
  toRecordFormValues,
  type RecordFormOutput,
  type RecordFormValues,
} from '../../lib/health/record-form';
import { useAppNavigation } from '../core/use-app-navigation';
import { useEditorDeletion } from '../core/use-editor-deletion';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';

export function useRecordEditorViewModel(
  dogId: string,
  record: HealthRecord | null,
  defaultKind: RecordKind = 'visit',
) {
  const { t } = useTranslation('health');
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const today = toCalendarDate(useNow());
  const blankValues: RecordFormValues = {
    kind: defaultKind,
    date: today,
    note: '',
    weightKg: '',
    attachment: null,
  };

  async function saveRecord(values: RecordFormOutput) {
    await outbox.submitWrite(buildRecordSave({ id: dogId, ownerId: uid }, record, values));
    navigation.goBack();
  }

  const { form, control, submitForm } = useZodForm({
    schema: createRecordFormSchema(),
    defaultValues: record ? toRecordFormValues(record) : blankValues,
    onSubmit: saveRecord,
  });
  const kind = useWatch({ control, name: 'kind' });
  const { confirmDeletion, isDeleting } = useEditorDeletion(form.reset, navigation.goBack);

  function deleteRecord({ id }: HealthRecord) {
    return confirmDeletion(
      buildRecordDeletion(id),
      t('recordEditor.deleteTitle'),
      t('deleteMessage'),
    );
  }

  return { control, kind, today, submitForm, deleteRecord, isDeleting };
}
