import { parsePhoneNumber, type CareCard } from '@crosspaws/domain/care/care-card';
import type { CareGrant } from '@crosspaws/domain/care/care-grant';
import { useTranslation } from 'react-i18next';
import { useCareCard, useCareGrants } from '../../hooks/care/use-care-data';
import { useAction } from '../../hooks/core/use-action';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useNow } from '../../hooks/core/use-now';
import { useServices } from '../../hooks/core/use-services';
import { useSession } from '../../hooks/core/use-session';
import { useOwnerIdentity } from '../../hooks/friends/use-owner-identity';
import type { CaredDog } from '../../lib/care/cared-dog';
import { formatCalendarDate } from '../../lib/i18n/format';
import { LoadStateRow } from '../offline/LoadStateRow';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { LinkedText } from '../ui/LinkedText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

/** Only these rows get links: a microchip number would be detected as a phone number. */
const FREE_TEXT_KEYS = ['food', 'notes'];

interface CallButtonProps {
  name: string;
  phone: string;
}

interface CareCardSectionProps {
  dog: CaredDog;
}

function listFilledRows(card: CareCard) {
  const rows = [
    { key: 'food', icon: 'bowl', tone: 'amber', text: card.food, phone: '' },
    { key: 'vet', icon: 'stethoscope', tone: 'blue', text: card.vetName, phone: card.vetPhone },
    {
      key: 'emergency',
      icon: 'phone',
      tone: 'red',
      text: card.emergencyName,
      phone: card.emergencyPhone,
    },
    { key: 'microchip', icon: 'chip', tone: 'green', text: card.microchip, phone: '' },
    { key: 'notes', icon: 'note-text', tone: 'purple', text: card.notes, phone: '' },
  ] as const;
  return rows.filter(({ text, phone }) => text || phone);
}

function CallButton({ name, phone }: CallButtonProps) {
  const { t } = useTranslation('care');
  const { system } = useServices();
  const { runAction } = useAction();

  return (
    <Button
      size="small"
      variant="plain"
      label={t('card.call')}
      accessibleLabel={t('card.callLabel', { name })}
      onPress={() => runAction(() => system.openUrl(`tel:${parsePhoneNumber(phone)}`))}
    />
  );
}

function GrantCaption({ grant }: { grant: CareGrant }) {
  const { t } = useTranslation('care');
  const isSitter = useSession().uid === grant.sitterId;
  const { name } = useOwnerIdentity(isSitter ? grant.ownerId : grant.sitterId);
  const date = formatCalendarDate(grant.sittings[0].toDate, useNow()).replaceAll(' ', '\u00a0');

  return (
    <AppText variant="caption">
      {t(isSitter ? 'access.received' : 'access.granted', { name, date })}
    </AppText>
  );
}

/** Calls the card private only while the server confirms that nobody has a grant. */
function OwnerCaptions({ dog }: CareCardSectionProps) {
  const { t } = useTranslation('care');
  const { items, isStale } = useCareGrants('ownerId');
  const grants = items.filter((grant) => grant.dog.id === dog.id);

  if (grants.length > 0)
    return grants.map((grant) => <GrantCaption key={grant.id} grant={grant} />);
  return !isStale && <AppText variant="caption">{t('access.private')}</AppText>;
}

export function CareCardSection({ dog }: CareCardSectionProps) {
  const { t } = useTranslation(['care', 'common']);
  const navigation = useAppNavigation();
  const { document: card, status } = useCareCard(dog);
  const rows = card ? listFilledRows(card) : [];
  const editAction = dog.grant
    ? undefined
    : {
        label: t('common:actions.edit'),
        onPress: () => navigation.navigate('CareCardEditor', { dogId: dog.id }),
      };

  return (
    <>
      <SectionLabel title={t('card.title')} action={editAction} />
      <ListGroup>
        {status !== 'ready' && <LoadStateRow status={status} />}
        {status === 'ready' && rows.length === 0 && (
          <ListRow
            title={t(editAction ? 'card.fillTitle' : 'card.emptyTitle')}
            subtitle={t(editAction ? 'card.fillMessage' : 'card.emptyMessage')}
            leading={<IconTile icon="card-account-details" tone="purple" />}
            onPress={editAction?.onPress}
          />
        )}
        {rows.map(({ key, icon, tone, text, phone }) => (
          <ListRow
            key={key}
            title={t(`card.${key}`)}
            leading={<IconTile icon={icon} tone={tone} />}
            trailing={phone !== '' && <CallButton name={text || phone} phone={phone} />}
          >
            {FREE_TEXT_KEYS.includes(key) ? (
              <LinkedText variant="caption" text={text} selectable />
            ) : (
              <AppText variant="caption" selectable>
                {text || phone}
              </AppText>
            )}
          </ListRow>
        ))}
      </ListGroup>
      <WriteStatusLabel status={card?.writeStatus} />
      {dog.grant ? <GrantCaption grant={dog.grant} /> : <OwnerCaptions dog={dog} />}
    </>
  );
}
