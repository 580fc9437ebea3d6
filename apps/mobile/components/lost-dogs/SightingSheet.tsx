import { sightingCollection } from '@crosspaws/domain/lost-dogs/sighting';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/core/use-now';
import { useSession } from '../../hooks/core/use-session';
import type { LostReportViewModel } from '../../hooks/lost-dogs/use-lost-report-view-model';
import type { NumberedSighting } from '../../hooks/lost-dogs/use-sightings';
import { useSafetyMenuItems } from '../../hooks/moderation/use-safety-menu-items';
import { formatDayAndTime } from '../../lib/i18n/format';
import { radii, spacing } from '../../theme/tokens';
import { OwnerRow } from '../friends/OwnerRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { LinkedText } from '../ui/LinkedText';
import { ModalSheet } from '../ui/ModalSheet';
import { OverflowMenu } from '../ui/OverflowMenu';
import { PhotoButton } from '../ui/PhotoButton';
import { StoredImage } from '../ui/StoredImage';

interface SightingSheetProps {
  sighting: NumberedSighting;
  viewModel: LostReportViewModel;
}

export function SightingSheet({ sighting, viewModel }: SightingSheetProps) {
  const { t } = useTranslation(['lost-dogs', 'common']);
  const { uid } = useSession();
  const now = useNow();
  const { isOwner, isMissing, selectSighting, confirmSightingRemoval, openChat, openRoute } =
    viewModel;
  const { id, number, placeName, seenAt, note, isArea, reporter } = sighting;
  const photoUrl = reporter?.photoUrl;
  const isOwnSighting = reporter?.reporterId === uid;
  // Only the dog's owner can read a reporter other than themselves.
  const helperId = isOwnSighting ? undefined : reporter?.reporterId;
  const safetyItems = useSafetyMenuItems({
    ownerId: reporter?.reporterId ?? null,
    collectionPath: sightingCollection.path,
    documentId: id,
  });
  const ownItems = [
    {
      label: t('sightings.edit'),
      icon: 'pencil-outline',
      onPress: () => viewModel.openSightingEditor(id),
    },
    {
      label: t('sightings.withdraw'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => confirmSightingRemoval(id, 'withdraw'),
    },
  ] as const;

  return (
    <ModalSheet onClose={() => selectSighting(null)}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText role="heading" variant="title">
            {t('sightings.numbered', { number })}
          </AppText>
          <AppText variant="secondary">
            {compact([
              formatDayAndTime(seenAt, now),
              placeName,
              isArea && t('sightings.approximate'),
            ]).join(' · ')}
          </AppText>
        </View>
        <OverflowMenu variant="plain" items={isOwnSighting ? ownItems : safetyItems} />
      </View>
      {note !== '' && <LinkedText text={note} selectable />}
      {photoUrl && (
        <PhotoButton url={photoUrl} label={t('sightings.photo')}>
          <StoredImage url={photoUrl} size="full" style={styles.photo} />
        </PhotoButton>
      )}
      {helperId && (
        <OwnerRow
          isFlush
          ownerId={helperId}
          subtitle={t('sightings.reporter')}
          trailing={
            <Button
              size="small"
              variant="secondary"
              label={t('common:actions.message')}
              onPress={() => openChat(helperId)}
            />
          }
        />
      )}
      {isMissing && (
        <ButtonRow>
          {isOwner && !isOwnSighting && (
            <Button
              variant="secondary"
              label={t('sightings.dismiss')}
              onPress={() => confirmSightingRemoval(id, 'dismiss')}
            />
          )}
          <Button
            variant="success"
            icon="walk"
            label={t('sightings.walkThere')}
            onPress={() => openRoute(sighting)}
          />
        </ButtonRow>
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  photo: { aspectRatio: 16 / 10, borderRadius: radii.card },
});
