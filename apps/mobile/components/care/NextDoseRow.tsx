import { listTodayDoses, listUpcomingDoses } from '@crosspaws/domain/care/schedule';
import { useTranslation } from 'react-i18next';
import { useMedications } from '../../hooks/care/use-care-data';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useNow } from '../../hooks/core/use-now';
import { useSession } from '../../hooks/core/use-session';
import { formatDayAndTime } from '../../lib/i18n/format';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

interface NextDoseRowProps {
  dogId: string;
}

/** Opens the care of an own dog, and names its next dose. */
export function NextDoseRow({ dogId }: NextDoseRowProps) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const now = useNow();
  const { items } = useMedications({ id: dogId, ownerId: useSession().uid });
  const dose = [...listTodayDoses(items, now), ...listUpcomingDoses(items, now)].find(
    ({ givenDose }) => !givenDose,
  );

  return (
    <ListRow
      title={t('title')}
      subtitle={
        dose ? `${dose.medication.name} · ${formatDayAndTime(dose.dueAt, now)}` : t('summary')
      }
      leading={<IconTile icon="pill" tone="green" />}
      trailing={dose && dose.dueAt <= now && <Tag tone="amber" label={t('dose.due')} />}
      onPress={() => navigation.navigate('DogCare', { dogId })}
    />
  );
}
