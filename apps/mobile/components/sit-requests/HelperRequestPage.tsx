import type { SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { useTranslation } from 'react-i18next';
import { useHelperViewModel } from '../../hooks/sit-requests/use-helper-view-model';
import { useSitActions } from '../../hooks/sit-requests/use-sit-actions';
import { SitterDogsSection } from '../care/SitterDogsSection';
import { DogRow } from '../dogs/DogRow';
import { OwnerRow } from '../friends/OwnerRow';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { LinkedText } from '../ui/LinkedText';
import { ListGroup } from '../ui/ListGroup';
import { Notice } from '../ui/Notice';
import { OverflowMenu } from '../ui/OverflowMenu';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { SectionLabel } from '../ui/SectionLabel';
import { APPEARANCE_BY_SIT_STATE } from './sit-appearance';
import { SitDetailCard } from './SitDetailCard';

interface HelperRequestPageProps {
  request: SitRequest;
}

export function HelperRequestPage({ request }: HelperRequestPageProps) {
  const { t } = useTranslation(['sit-requests', 'common']);
  const { state, offer, dogs, menuItems, openOfferEditor } = useHelperViewModel(request);
  const { openChat, confirmWithdrawal, confirmDates } = useSitActions(request);
  const isOfferActive = state === 'offered' || state === 'accepted' || state === 'unconfirmed';

  const offerButton = state === 'open' && (
    <Button icon="hand-heart" label={t('offer.title')} onPress={openOfferEditor} />
  );
  const activeOfferButtons = offer && isOfferActive && (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('withdraw.action')}
        onPress={() => confirmWithdrawal(offer)}
      />
      {state === 'accepted' && (
        <Button label={t('common:actions.message')} onPress={() => openChat(request.ownerId)} />
      )}
      {state === 'unconfirmed' && (
        <Button label={t('offer.confirmDates')} onPress={() => confirmDates(offer)} />
      )}
    </ButtonRow>
  );

  return (
    <Screen
      title={t('request.title')}
      headerAction={<OverflowMenu items={menuItems} />}
      footer={offerButton || activeOfferButtons}
    >
      <ScrollContent>
        {state && state !== 'open' && offer?.writeStatus !== 'pending' && (
          <Notice
            {...APPEARANCE_BY_SIT_STATE[state]}
            title={t(`state.${state}`)}
            message={t(`notice.${state}`)}
          />
        )}
        <WriteStatusLabel status={offer?.writeStatus} />
        <SitDetailCard request={request} />
        <SitterDogsSection requestId={request.id} />
        <SectionLabel title={t('request.profiles')} />
        <ListGroup>
          {dogs.map((dog) => (
            <DogRow key={dog.id} dog={dog} />
          ))}
          <OwnerRow ownerId={request.ownerId} />
        </ListGroup>
        {offer?.message ? (
          <>
            <SectionLabel title={t('offer.own')} />
            <Card>
              <LinkedText text={offer.message} selectable />
            </Card>
          </>
        ) : null}
      </ScrollContent>
    </Screen>
  );
}
