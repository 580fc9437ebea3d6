import { useTranslation } from 'react-i18next';
import { useCareGrants } from '../../hooks/care/use-care-data';
import { useNow } from '../../hooks/core/use-now';
import { formatSitDates } from '../../lib/sit-requests/sit-text';
import { ListGroup } from '../ui/ListGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { DogCareRow } from './DogCareRow';

interface SitterDogsSectionProps {
  /** Restricts the section to the dogs of one sitting. */
  requestId?: string;
}

/** Opens the care of each dog whose sitter the user is. Renders nothing without one. */
export function SitterDogsSection({ requestId }: SitterDogsSectionProps) {
  const { t } = useTranslation('care');
  const now = useNow();
  const rows = useCareGrants('sitterId').items.flatMap(({ dog, sittings }) => {
    const nextSitting = sittings.findLast(
      (sitting) => sitting.endAt > now && (!requestId || sitting.requestId === requestId),
    );
    return nextSitting ? [{ dog, nextSitting }] : [];
  });
  if (rows.length === 0) return null;

  return (
    <>
      <SectionLabel title={t('sections.sitting')} />
      <ListGroup>
        {rows.map(({ dog, nextSitting }) => (
          <DogCareRow
            key={dog.id}
            dog={dog}
            subtitle={requestId ? undefined : formatSitDates(nextSitting, now)}
          />
        ))}
      </ListGroup>
    </>
  );
}
