import { abuseReasonSchema } from '@crosspaws/domain/moderation/abuse-report';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/ui/Notice';
import { useAbuseReportViewModel } from '../../hooks/moderation/use-abuse-report-view-model';
import type { ScreenProps } from '../../navigation/route-params';

export function AbuseReportScreen({ route }: ScreenProps<'AbuseReport'>) {
  const { t } = useTranslation(['moderation', 'common']);
  const { control, submitForm } = useAbuseReportViewModel(route.params);
  const reasonOptions = abuseReasonSchema.options.map((value) => ({
    value,
    label: t(`report.reasons.${value}`),
  }));

  return (
    <FormScreen
      title={t('report.title')}
      submitLabel={t('common:actions.send')}
      control={control}
      onSubmit={submitForm}
    >
      <ChoiceField
        control={control}
        name="reason"
        label={t('report.reasonLabel')}
        options={reasonOptions}
      />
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
