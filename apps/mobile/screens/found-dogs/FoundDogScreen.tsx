import type { FoundDog } from '@crosspaws/domain/found-dogs/found-dog';
import { toPoint } from '@crosspaws/domain/geo/point';
import { LOST_DOG_RADIUS_M } from '@crosspaws/domain/lost-dogs/lost-report';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OwnerRow } from '../../components/friends/OwnerRow';
import { PhotoHero } from '../../components/lost-dogs/PhotoHero';
import { PublishedArea } from '../../components/lost-dogs/PublishedArea';
import { StatusTitle } from '../../components/lost-dogs/StatusTitle';
import { MapPin } from '../../components/map/MapPin';
import { ThemedMap } from '../../components/map/ThemedMap';
import { LoadStateScreen } from '../../components/offline/LoadStateScreen';
import { WriteStatusLabel } from '../../components/offline/WriteStatusLabel';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { HeroScreen } from '../../components/ui/HeroScreen';
import { IconButton } from '../../components/ui/IconButton';
import { LinkedText } from '../../components/ui/LinkedText';
import { ListGroup } from '../../components/ui/ListGroup';
import { Notice } from '../../components/ui/Notice';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { useIsCreationUnsent } from '../../hooks/core/use-outbox-status';
import { useNow } from '../../hooks/core/use-now';
import { useTheme } from '../../hooks/core/use-theme';
import { useFoundDog } from '../../hooks/found-dogs/use-found-dog';
import { useFoundDogViewModel } from '../../hooks/found-dogs/use-found-dog-view-model';
import { formatDayAndTime, formatLength } from '../../lib/i18n/format';
import type { Synced } from '../../lib/offline/pending-changes';
import type { ScreenProps } from '../../navigation/route-params';
import { radii } from '../../theme/tokens';

const AREA_ZOOM = 14.5;

interface FoundDogProps {
  foundDog: Synced<FoundDog>;
}

function FoundAreaMap({ foundDog }: FoundDogProps) {
  const { t } = useTranslation('found-dogs');
  const { colors } = useTheme();
  const label = t('post.area');

  return (
    <View style={styles.map}>
      <ThemedMap
        accessibilityLabel={label}
        camera={{ type: 'center', center: toPoint(foundDog), zoom: AREA_ZOOM }}
        isInteractive={false}
      >
        <PublishedArea center={foundDog} color={colors.accent} />
        <MapPin point={foundDog} symbol="paw" color={colors.accent} label={label} caption={label} />
      </ThemedMap>
    </View>
  );
}

function FinderNotice({ foundDog }: FoundDogProps) {
  const { t } = useTranslation(['found-dogs', 'lost-dogs']);
  const isUnsent = useIsCreationUnsent(foundDog.id);

  if (isUnsent)
    return <Notice tone="red" icon="bell-off" title={t('lost-dogs:report.unsentTitle')} />;
  return (
    <Notice
      tone="blue"
      icon="bullhorn"
      title={t('post.publishedTitle', { distance: formatLength(LOST_DOG_RADIUS_M) })}
      message={t('post.publishedMessage')}
    />
  );
}

function FoundDogDetail({ foundDog }: FoundDogProps) {
  const { t } = useTranslation(['found-dogs', 'lost-dogs', 'dogs']);
  const now = useNow();
  const viewModel = useFoundDogViewModel(foundDog);
  const { isFinder } = viewModel;
  const { photoUrl, districtName, foundAt, size, custody, description, writeStatus } = foundDog;
  const isOpen = foundDog.status === 'open';
  const details = compact([districtName, formatDayAndTime(foundAt, now), t(`dogs:size.${size}`)]);

  const headerAction = (
    <>
      {isFinder && isOpen && (
        <IconButton icon="pencil" label={t('post.edit')} onPress={viewModel.openEditor} />
      )}
      <OverflowMenu items={viewModel.menuItems} />
    </>
  );
  const footer = isFinder ? (
    <Button
      variant="success"
      label={t('post.close')}
      isLoading={viewModel.isClosing}
      onPress={viewModel.confirmClosure}
    />
  ) : (
    <Button icon="chat" label={t('post.message')} onPress={viewModel.openChat} />
  );

  return (
    <HeroScreen
      title={t('title')}
      isHeroFaded
      hero={<PhotoHero dog={{ name: t('title'), photoUrl }} label={t('post.viewPhoto')} />}
      headerAction={headerAction}
      footer={isOpen && footer}
    >
      <View>
        <StatusTitle isHeading title={t('title')} status={isOpen ? custody : 'returned'} />
        <AppText variant="secondary">{details.join(' · ')}</AppText>
        <WriteStatusLabel status={writeStatus} />
      </View>
      {description !== '' && <LinkedText text={description} />}
      {isOpen && isFinder && <FinderNotice foundDog={foundDog} />}
      {!isOpen && !writeStatus && (
        <Notice tone="green" icon="home-heart" title={t('post.returned')} />
      )}
      <FoundAreaMap foundDog={foundDog} />
      {!isFinder && (
        <ListGroup>
          <OwnerRow ownerId={foundDog.finderId} subtitle={t('post.finder')} />
        </ListGroup>
      )}
      {isOpen && !isFinder && (
        <Notice tone="amber" icon="shield-alert" title={t('lost-dogs:report.scamWarning')} />
      )}
    </HeroScreen>
  );
}

export function FoundDogScreen({ route }: ScreenProps<'FoundDog'>) {
  const { t } = useTranslation('found-dogs');
  const liveDog = useFoundDog(route.params.foundDogId);

  if (!liveDog.document) return <LoadStateScreen title={t('title')} state={liveDog} />;
  return <FoundDogDetail foundDog={liveDog.document} />;
}

const styles = StyleSheet.create({
  map: { aspectRatio: 2, borderRadius: radii.card, overflow: 'hidden' },
});
