import type { Listing } from '@crosspaws/domain/adoption/listing';
import { useTranslation } from 'react-i18next';
import { ApplicationContent } from '../../components/adoption/ApplicationContent';
import { ListingNotice } from '../../components/adoption/ListingNotice';
import { ListingPage } from '../../components/adoption/ListingPage';
import { OwnerRow } from '../../components/friends/OwnerRow';
import { LoadStateScreen } from '../../components/offline/LoadStateScreen';
import { WriteStatusLabel } from '../../components/offline/WriteStatusLabel';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Card } from '../../components/ui/Card';
import { DestructiveRow } from '../../components/ui/DestructiveRow';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { useListerActions } from '../../hooks/adoption/use-lister-actions';
import { useListing } from '../../hooks/adoption/use-listing';
import { useUnansweredApplications } from '../../hooks/adoption/use-unanswered-applications';
import { useVisitorViewModel } from '../../hooks/adoption/use-visitor-view-model';
import { useSession } from '../../hooks/core/use-session';
import { getCountOptions } from '../../lib/i18n/list-count';
import type { Synced } from '../../lib/offline/pending-changes';
import type { ScreenProps } from '../../navigation/route-params';

interface ListingViewProps {
  listing: Synced<Listing>;
}

function ListerView({ listing }: ListingViewProps) {
  const { t } = useTranslation('adoption');
  const { menuItems, confirmStatusChange, openApplications } = useListerActions(listing);
  const selectUnanswered = useUnansweredApplications();
  const unanswered = selectUnanswered(listing.id);
  const isPending = listing.status === 'pending';

  const summary = (
    <>
      {listing.status !== 'available' && (
        <ListingNotice kind={isPending ? 'confirm' : 'adopted'} name={listing.name} />
      )}
      <ListGroup>
        <ListRow
          title={t('applications.title')}
          subtitle={
            unanswered.items.length > 0
              ? t('applications.unanswered', getCountOptions(unanswered))
              : null
          }
          leading={<IconTile icon="email-open-heart-outline" tone="green" />}
          onPress={openApplications}
        />
      </ListGroup>
    </>
  );
  const footer = isPending && (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('listing.available.action')}
        onPress={() => confirmStatusChange('available')}
      />
      <Button
        variant="success"
        label={t('listing.adopted.action')}
        onPress={() => confirmStatusChange('adopted')}
      />
    </ButtonRow>
  );

  return <ListingPage listing={listing} menuItems={menuItems} summary={summary} footer={footer} />;
}

function VisitorView({ listing }: ListingViewProps) {
  const { t } = useTranslation(['adoption', 'common']);
  const {
    application,
    noticeKind,
    canApply,
    canWithdraw,
    confirmWithdrawal,
    menuItems,
    openApplicationEditor,
    openChat,
  } = useVisitorViewModel(listing);

  const summary = (
    <>
      {noticeKind && application?.writeStatus !== 'pending' && (
        <ListingNotice kind={noticeKind} name={listing.name} />
      )}
      <WriteStatusLabel status={application?.writeStatus} />
    </>
  );
  const applyButton = canApply && (
    <Button
      icon="heart"
      variant="success"
      label={t('listing.apply')}
      onPress={openApplicationEditor}
    />
  );
  const messageButton = application?.status === 'accepted' && (
    <Button label={t('common:actions.message')} onPress={openChat} />
  );

  return (
    <ListingPage
      listing={listing}
      menuItems={menuItems}
      summary={summary}
      footer={applyButton || messageButton}
    >
      <SectionLabel title={t('listing.lister')} />
      <ListGroup>
        <OwnerRow ownerId={listing.listerId} />
      </ListGroup>
      {application && (
        <>
          <SectionLabel title={t('listing.ownApplication')} />
          <Card>
            <ApplicationContent application={application} />
          </Card>
          {canWithdraw && (
            <DestructiveRow icon="undo" label={t('withdraw.action')} onPress={confirmWithdrawal} />
          )}
        </>
      )}
    </ListingPage>
  );
}

export function ListingScreen({ route }: ScreenProps<'Listing'>) {
  const { t } = useTranslation('adoption');
  const { uid } = useSession();
  const liveListing = useListing(route.params.listingId);
  const listing = liveListing.document;

  if (!listing) return <LoadStateScreen title={t('title')} state={liveListing} />;
  return listing.listerId === uid ? (
    <ListerView listing={listing} />
  ) : (
    <VisitorView listing={listing} />
  );
}
