import { AREA_SIDE_M } from '@crosspaws/domain/lost-dogs/last-seen-area';
import type { LostReportDetails } from '@crosspaws/domain/lost-dogs/lost-report';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/core/use-now';
import { formatLength } from '../../lib/i18n/format';
import { DateTimeField } from '../form/DateTimeField';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { PointField } from '../map/PointField';

/** Reads its form from a `FormProvider`, because the form of a new report has further fields. */
export function ReportFields() {
  const { t } = useTranslation('lost-dogs');
  const { control } = useFormContext<LostReportDetails>();
  const now = useNow();

  return (
    <>
      <PointField
        control={control}
        name="lastSeenPoint"
        label={t('editor.lastSeenPoint')}
        hint={t('editor.lastSeenPointHint', { distance: formatLength(AREA_SIDE_M) })}
      />
      <DateTimeField
        control={control}
        name="lastSeenAt"
        label={t('editor.lastSeenAt')}
        maximumDate={now}
      />
      <TextField
        control={control}
        name="description"
        label={t('editor.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        multiline
      />
      <SwitchField
        control={control}
        name="isChatEnabled"
        label={t('editor.chat')}
        hint={t('editor.chatHint')}
      />
    </>
  );
}
