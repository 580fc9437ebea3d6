import type { Gathering } from '@crosspaws/domain/gatherings/gathering';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafetyMenuItems } from '../../hooks/moderation/use-safety-menu-items';
import type { Synced } from '../../lib/offline/pending-changes';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { HeroScreen } from '../ui/HeroScreen';
import type { IconName } from '../ui/Icon';
import { LinkedText } from '../ui/LinkedText';
import { Notice } from '../ui/Notice';
import { OverflowMenu } from '../ui/OverflowMenu';
import { TagRow } from '../ui/TagRow';
import { GatheringFacts } from './GatheringFacts';
import { GatheringMap } from './GatheringMap';

interface GatheringPageProps {
  gathering: Synced<Gathering>;
  collectionPath: string;
  title: string;
  icon: IconName;
  tags: ReactNode;
  notice: ReactNode;
  hasBlockedGuest: boolean;
  footer: ReactNode;
  /** Absent when the user cannot edit the gathering. */
  onEdit?: () => void;
  children: ReactNode;
}

/** The layout that the screens of a planned walk and of an event share. */
export function GatheringPage({
  gathering,
  collectionPath,
  title,
  icon,
  tags,
  notice,
  hasBlockedGuest,
  footer,
  onEdit,
  children,
}: GatheringPageProps) {
  const { t } = useTranslation(['common', 'events']);
  const safetyItems = useSafetyMenuItems({
    ownerId: gathering.hostId,
    collectionPath,
    documentId: gathering.id,
  });
  const headerAction = onEdit ? (
    <Chip label={t('actions.edit')} onPress={onEdit} />
  ) : (
    <OverflowMenu items={safetyItems} />
  );

  return (
    <HeroScreen
      title={title}
      hero={<GatheringMap gathering={gathering} icon={icon} />}
      headerAction={headerAction}
      footer={footer}
    >
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <TagRow>
        {tags}
        <WriteStatusLabel status={gathering.writeStatus} />
      </TagRow>
      {hasBlockedGuest && (
        <Notice tone="amber" icon="account-alert" title={t('events:guestWarning.blockedTitle')} />
      )}
      {!gathering.writeStatus && notice}
      {gathering.note ? <LinkedText text={gathering.note} selectable /> : null}
      <GatheringFacts gathering={gathering} />
      {children}
    </HeroScreen>
  );
}
