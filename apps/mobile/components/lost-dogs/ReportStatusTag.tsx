import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui/Tag';

export function ReportStatusTag({ status }: Pick<LostReport, 'status'>) {
  const { t } = useTranslation('lost-dogs');
  return <Tag tone={status === 'missing' ? 'red' : 'green'} label={t(`status.${status}`)} />;
}
