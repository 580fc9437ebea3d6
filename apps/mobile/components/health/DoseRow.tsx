import type { Vaccination } from '@crosspaws/domain/health/vaccination';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import type { DueBadge } from '../../lib/health/due-badge';
import { formatCalendarDate } from '../../lib/i18n/format';
import type { Synced } from '../../lib/offline/pending-changes';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

interface DoseRowProps {
  dose: Synced<Vaccination>;
  badge: DueBadge | null;
  onEdit: () => void;
}

export function DoseRow({ dose, badge, onEdit }: DoseRowProps) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={dose.vaccine}
      subtitle={t('card.given', { date: formatCalendarDate(dose.givenAt) })}
      leading={<IconTile icon="needle" tone={badge ? 'blue' : 'neutral'} />}
      trailing={badge && <Tag label={badge.label} tone={badge.tone} />}
      onPress={dose.writeStatus === 'failed' ? () => navigation.navigate('Outbox') : onEdit}
    >
      {badge && dose.dueAt !== null && (
        <AppText variant="caption">
          {t('card.next', { date: formatCalendarDate(dose.dueAt) })}
        </AppText>
      )}
      <WriteStatusLabel status={dose.writeStatus} />
    </ListRow>
  );
}
