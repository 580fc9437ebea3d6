import type { Application } from '@crosspaws/domain/adoption/application';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui/Tag';

const TONE_BY_STATUS = { submitted: 'blue', accepted: 'green', declined: 'neutral' } as const;

export function ApplicationStatusTag({ status }: Pick<Application, 'status'>) {
  const { t } = useTranslation('adoption');
  return <Tag tone={TONE_BY_STATUS[status]} label={t(`applicationStatus.${status}`)} />;
}
