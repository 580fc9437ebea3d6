import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedUids } from '../../hooks/moderation/use-blocked-uids';
import { OwnerRow } from '../friends/OwnerRow';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { SectionLabel } from '../ui/SectionLabel';

/** Each row listens to a profile, so a large event shows its attendees a page at a time. */
const PAGE_SIZE = 10;

interface PeopleSectionProps {
  title: string;
  ownerIds: string[];
  /** Marks this owner's row as the host's. */
  hostId?: string;
  lastRow?: ReactNode;
}

export function PeopleSection({ title, ownerIds, hostId, lastRow }: PeopleSectionProps) {
  const { t } = useTranslation('events');
  const blockedUids = useBlockedUids();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const visibleIds = ownerIds.filter((ownerId) => !blockedUids.has(ownerId));

  return (
    <>
      <SectionLabel title={title} />
      <ListGroup>
        {visibleIds.slice(0, rowLimit).map((ownerId) => (
          <OwnerRow
            key={ownerId}
            ownerId={ownerId}
            subtitle={ownerId === hostId ? t('people.host') : undefined}
          />
        ))}
        {visibleIds.length > rowLimit && (
          <Button
            variant="plain"
            label={t('people.showMore')}
            onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
          />
        )}
        {lastRow}
      </ListGroup>
    </>
  );
}
