import { useTranslation } from 'react-i18next';
import type { WriteStatus } from '../../lib/offline/pending-changes';
import { PendingLabel } from './PendingLabel';
import { Tag } from '../ui/Tag';
import { TagRow } from '../ui/TagRow';

interface WriteStatusLabelProps {
  status: WriteStatus | undefined;
  /** False in a container that cannot grow with its text. */
  allowFontScaling?: boolean;
}

/** Marks a record that the server does not have yet. */
export function WriteStatusLabel({ status, allowFontScaling }: WriteStatusLabelProps) {
  const { t } = useTranslation('offline');

  if (status === 'pending') return <PendingLabel allowFontScaling={allowFontScaling} />;
  if (status !== 'failed') return null;

  return (
    <TagRow>
      <Tag
        tone="red"
        icon="alert-circle"
        label={t('outbox.notSent')}
        allowFontScaling={allowFontScaling}
      />
    </TagRow>
  );
}
