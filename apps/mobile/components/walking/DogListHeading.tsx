import { useTranslation } from 'react-i18next';
import type { DogsStatus } from '../../stores/route-progress-store';
import { AppText } from '../ui/AppText';
import { SectionLabel } from '../ui/SectionLabel';

interface DogListHeadingProps {
  title: string;
  /** Null when the list has dogs. Shown only once the server has confirmed that it has none. */
  emptyMessage: string | null;
  status: DogsStatus;
}

export function DogListHeading({ title, emptyMessage, status }: DogListHeadingProps) {
  const { t } = useTranslation('walking');

  return (
    <>
      <SectionLabel title={title} />
      {status === 'stale' && (
        <AppText role="alert" variant="caption" tone="amber" isStrong>
          {t('dogs.stale')}
        </AppText>
      )}
      {status !== 'stale' && emptyMessage !== null && (
        <AppText variant="secondary">
          {status === 'loading' ? t('dogs.loading') : emptyMessage}
        </AppText>
      )}
    </>
  );
}
