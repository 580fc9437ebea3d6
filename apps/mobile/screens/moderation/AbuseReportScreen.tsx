import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { ReasonField } from '../../components/moderation/ReasonField';
import { Notice } from '../../components/ui/Notice';
import { useAbuseReportViewModel } from '../../hooks/moderation/use-abuse-report-view-model';
import type { ScreenProps } from '../../navigation/route-params';

export function AbuseReportScreen({ route }: ScreenProps<'AbuseReport'>) {
  const { t } = useTranslation(['moderation', 'common']);
  const { control, submitForm } = useAbuseReportViewModel(route.params);

  return (
    <FormScreen
      title={t('report.title')}
      submitLabel={t('common:actions.send')}
      control={control}
      onSubmit={submitForm}
    >
      <ReasonField control={control} />
      <TextField
        control={control}
        name="note"
        label={t('report.noteLabel')}
        placeholder={t('report.notePlaceholder')}
        multiline
      />
      <Notice
        tone="blue"
        icon="shield-lock"
        title={t('report.privacyTitle')}
        message={t('report.privacyMessage')}
      />
    </FormScreen>
  );
}
