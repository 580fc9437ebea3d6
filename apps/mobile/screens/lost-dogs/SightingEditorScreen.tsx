import { AREA_SIDE_M } from '@crosspaws/domain/lost-dogs/last-seen-area';
import { getLostAt, type LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { PointField } from '../../components/map/PointField';
import { PhotoField } from '../../components/media/PhotoField';
import { EditorLoader } from '../../components/offline/EditorLoader';
import type { LiveDocument } from '../../hooks/core/use-live-document';
import { useLostReport } from '../../hooks/lost-dogs/use-lost-report';
import { useSightingEditorViewModel } from '../../hooks/lost-dogs/use-sighting-editor-view-model';
import { useSightings, type NumberedSighting } from '../../hooks/lost-dogs/use-sightings';
import { formatLength } from '../../lib/i18n/format';
import type { ScreenProps } from '../../navigation/route-params';

interface SightingEditorProps {
  report: LostReport;
  sighting: NumberedSighting | null;
}

function SightingEditor({ report, sighting }: SightingEditorProps) {
  const { t } = useTranslation(['lost-dogs', 'common']);
  const { control, submitForm, now } = useSightingEditorViewModel(report, sighting);

  return (
    <FormScreen
      title={t('sightingEditor.title')}
      submitLabel={sighting ? undefined : t('common:actions.send')}
      control={control}
      onSubmit={submitForm}
    >
      <PointField
        control={control}
        name="point"
        label={t('sightingEditor.point', { name: report.dog.name })}
        hint={t('sightingEditor.pointHint', { distance: formatLength(AREA_SIDE_M) })}
      />
      <DateTimeField
        control={control}
        name="seenAt"
        label={t('sightingEditor.seenAt')}
        minimumDate={getLostAt(report)}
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

interface SightingLoaderProps {
  report: LostReport;
  sightingId: string;
}

/** Waits for the sighting's private part too, which holds its photo. */
function SightingLoader({ report, sightingId }: SightingLoaderProps) {
  const { t } = useTranslation('lost-dogs');
  const sightings = useSightings(report);
  const sighting = sightings.items.find(({ id }) => id === sightingId) ?? null;
  const source: LiveDocument<NumberedSighting> =
    sighting && !sighting.reporter
      ? { ...sightings, status: 'loading', document: null }
      : { ...sightings, document: sighting };

  return (
    <EditorLoader title={t('sightingEditor.title')} source={source}>
      {(loadedSighting) => <SightingEditor report={report} sighting={loadedSighting} />}
    </EditorLoader>
  );
}

export function SightingEditorScreen({ route }: ScreenProps<'SightingEditor'>) {
  const { t } = useTranslation('lost-dogs');
  const { reportId, sightingId } = route.params;
  const liveReport = useLostReport(reportId);

  return (
    <EditorLoader title={t('sightingEditor.title')} source={liveReport}>
      {(report) =>
        sightingId ? (
          <SightingLoader report={report} sightingId={sightingId} />
        ) : (
          <SightingEditor report={report} sighting={null} />
        )
      }
    </EditorLoader>
  );
}
