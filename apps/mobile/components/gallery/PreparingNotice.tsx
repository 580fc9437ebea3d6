import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';

export function PreparingNotice() {
  const { t } = useTranslation('gallery');
  return <Notice tone="blue" icon="image-multiple" title={t('preparing')} />;
}
