import {
  recordKindSchema,
  type HealthRecord,
  type RecordKind,
} from '@crosspaws/domain/health/health-record';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { AttachmentField } from '../../components/health/AttachmentField';
import { EditorLoader } from '../../components/offline/EditorLoader';
import { Button } from '../../components/ui/Button';
import { useHealthRecord } from '../../hooks/health/use-health-data';
import { useRecordEditorViewModel } from '../../hooks/health/use-record-editor-view-model';
import { getWeightUnit } from '../../lib/i18n/region';
import type { ScreenProps } from '../../navigation/route-params';

interface RecordEditorProps {
  title: string;
  dogId: string;
  record: HealthRecord | null;
  defaultKind?: RecordKind;
}

function RecordEditor({ title, dogId, record, defaultKind }: RecordEditorProps) {
  const { t } = useTranslation('health');
  const { control, kind, today, submitForm, deleteRecord, isDeleting } = useRecordEditorViewModel(
    dogId,
    record,
    defaultKind,
  );
  const kindOptions = recordKindSchema.options.map((value) => ({
    value,
    label: t(`kind.${value}`),
  }));

  return (
    <FormScreen title={title} control={control} onSubmit={submitForm}>
      <ChoiceField
        control={control}
        name="kind"
        variant="segmented"
        label={t('recordEditor.kind')}
        options={kindOptions}
      />
      {kind === 'weight' && (
        <TextField
          control={control}
          name="weightKg"
          label={t('recordEditor.weight', { unit: getWeightUnit() })}
          inputMode="decimal"
        />
      )}
      <DateField control={control} name="date" label={t('recordEditor.date')} maximumDate={today} />
      <TextField
        control={control}
        name="note"
        label={t('recordEditor.note')}
        placeholder={t(`recordEditor.placeholder.${kind}`)}
        multiline
      />
      <AttachmentField control={control} />
      {record && (
        <Button
          variant="danger"
          label={t('recordEditor.delete')}
          isLoading={isDeleting}
          onPress={() => deleteRecord(record)}
        />
      )}
    </FormScreen>
  );
}

export function HealthRecordEditorScreen({ route }: ScreenProps<'HealthRecordEditor'>) {
  const { t } = useTranslation('health');
  const { dogId, recordId, kind } = route.params;
  const liveRecord = useHealthRecord(dogId, recordId, kind);
  if (!recordId) {
    return (
      <RecordEditor
        title={t('recordEditor.newTitle')}
        dogId={dogId}
        record={null}
        defaultKind={kind}
      />
    );
  }

  const title = t('recordEditor.editTitle');
  return (
    <EditorLoader title={title} source={liveRecord}>
      {(record) => <RecordEditor title={title} dogId={dogId} record={record} />}
    </EditorLoader>
  );
}
