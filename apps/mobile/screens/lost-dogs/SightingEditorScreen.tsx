import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { PointField } from '../../components/map/PointField';
import { PhotoField } from '../../components/media/PhotoField';
import { EditorLoader } from '../../components/offline/EditorLoader';
import { useLostReport } from '../../hooks/lost-dogs/use-lost-report';
import { useSightingEditorViewModel } from '../../hooks/lost-dogs/use-sighting-editor-view-model';
import type { ScreenProps } from '../../navigation/route-params';

interface SightingEditorProps {
  report: LostReport;
}

function SightingEditor({ report }: SightingEditorProps) {
  const { t } = useTranslation(['lost-dogs', 'common']);
  const { control, submitForm, now } = useSightingEditorViewModel(report);

  return (
    <FormScreen
      title={t('sightingEditor.title')}
      submitLabel={t('common:actions.send')}
      control={control}
      onSubmit={submitForm}
    >
      <PointField
        control={control}
        name="point"
        label={t('sightingEditor.point', { name: report.dog.name })}
        hint={t('sightingEditor.pointHint')}
      />
      <DateTimeField
        control={control}
        name="seenAt"
        label={t('sightingEditor.seenAt')}
        maximumDate={now}
      />
      <TextField
        control={control}
        name="note"
        label={t('sightingEditor.note')}
        placeholder={t('sightingEditor.notePlaceholder')}
        multiline
      />
      <PhotoField
        control={control}
        name="photoUrl"
        label={t('sightingEditor.photo')}
        shape="wide"
      />
    </FormScreen>
  );
}

export function SightingEditorScreen({ route }: ScreenProps<'SightingEditor'>) {
  const { t } = useTranslation('lost-dogs');
  const liveReport = useLostReport(route.params.reportId);

  return (
    <EditorLoader title={t('sightingEditor.title')} source={liveReport}>
      {(report) => <SightingEditor report={report} />}
    </EditorLoader>
  );
}
