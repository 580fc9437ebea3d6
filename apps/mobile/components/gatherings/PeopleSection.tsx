import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GuestList } from '../../hooks/gatherings/use-guests';
import { useBlockedUids } from '../../hooks/moderation/use-blocked-uids';
import { OwnerRow } from '../friends/OwnerRow';
import { AppText } from '../ui/AppText';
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
  /** Shows its load state under the rows. */
  guestList?: GuestList;
  /** Rendered under each owner's row. */
  renderDetails?: (ownerId: string) => ReactNode;
  lastRow?: ReactNode;
}

function GuestLoadState({ status, retryLoad }: GuestList) {
  const { t } = useTranslation(['events', 'common']);
  if (status === 'ready') return null;

  return (
    <>
      <AppText variant="caption">{t(`people.${status}`)}</AppText>
      {status === 'error' && (
        <Button variant="plain" label={t('common:actions.retry')} onPress={retryLoad} />
      )}
    </>
  );
}

export function PeopleSection({
  title,
  ownerIds,
  hostId,
  guestList,
  renderDetails,
  lastRow,
}: PeopleSectionProps) {
  const { t } = useTranslation('events');
  const blockedUids = useBlockedUids();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const visibleIds = ownerIds.filter((ownerId) => !blockedUids.has(ownerId));

  return (
    <>
      <SectionLabel title={title} />
      <ListGroup>
        {visibleIds.slice(0, rowLimit).map((ownerId) => (
          <View key={ownerId}>
            <OwnerRow
              ownerId={ownerId}
              subtitle={ownerId === hostId ? t('people.host') : undefined}
            />
            {renderDetails?.(ownerId)}
          </View>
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
      {guestList && <GuestLoadState {...guestList} />}
    </>
  );
}
