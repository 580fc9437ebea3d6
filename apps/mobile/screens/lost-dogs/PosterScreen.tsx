import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { PosterPreview } from '../../components/lost-dogs/PosterPreview';
import { LoadStateScreen } from '../../components/offline/LoadStateScreen';
import { Notice } from '../../components/ui/Notice';
import { useLostReport } from '../../hooks/lost-dogs/use-lost-report';
import { usePosterViewModel } from '../../hooks/lost-dogs/use-poster-view-model';
import type { ScreenProps } from '../../navigation/route-params';

interface PosterFormProps {
  report: LostReport;
}

function PosterForm({ report }: PosterFormProps) {
  const { t } = useTranslation(['lost-dogs', 'common']);
  const { control, submitForm, content, isPhotoOmitted } = usePosterViewModel(report);

  return (
    <FormScreen
      title={t('poster.title')}
      submitLabel={t('common:actions.share')}
      control={control}
      onSubmit={submitForm}
    >
      <TextField
        control={control}
        name="phoneNumber"
        label={t('poster.phone')}
        hint={t('poster.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      {isPhotoOmitted && (
        <Notice tone="blue" icon="image-off-outline" title={t('poster.noPhoto')} />
      )}
      <PosterPreview content={content} />
    </FormScreen>
  );
}

export function PosterScreen({ route }: ScreenProps<'Poster'>) {
  const { t } = useTranslation('lost-dogs');
  const liveReport = useLostReport(route.params.reportId);

  if (!liveReport.document) return <LoadStateScreen title={t('poster.title')} state={liveReport} />;
  return <PosterForm report={liveReport.document} />;
}
