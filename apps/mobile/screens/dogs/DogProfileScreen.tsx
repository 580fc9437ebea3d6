import type { Dog } from '@crosspaws/domain/dogs/dog';
import { useTranslation } from 'react-i18next';
import { DogCoverPhoto } from '../../components/dogs/DogCoverPhoto';
import { DogIntroduction } from '../../components/dogs/DogIntroduction';
import { DogLoader } from '../../components/dogs/DogLoader';
import { OwnerRow } from '../../components/friends/OwnerRow';
import { GallerySection } from '../../components/gallery/GallerySection';
import { HealthSection } from '../../components/health/HealthSection';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { HeroScreen } from '../../components/ui/HeroScreen';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { DailyProgressRow } from '../../components/walk-history/DailyProgressRow';
import { useDogProfileViewModel } from '../../hooks/dogs/use-dog-profile-view-model';
import type { Synced } from '../../lib/offline/pending-changes';
import type { ScreenProps } from '../../navigation/route-params';

interface DogProfileProps {
  dog: Synced<Dog>;
}

function DogProfile({ dog }: DogProfileProps) {
  const { t } = useTranslation(['dogs', 'walk-history', 'common']);
  const { isOwnDog, isMissing, menuItems, openEditor, openChat, openLostReport } =
    useDogProfileViewModel(dog);

  if (!isOwnDog) {
    return (
      <HeroScreen
        title={dog.name}
        isHeroFaded
        hero={<DogCoverPhoto dog={dog} />}
        headerAction={<OverflowMenu items={menuItems} />}
        footer={<Button icon="chat" label={t('common:actions.message')} onPress={openChat} />}
      >
        <DogIntroduction dog={dog} />
        <SectionLabel title={t('profile.owner')} />
        <ListGroup>
          <OwnerRow ownerId={dog.ownerId} />
        </ListGroup>
        <GallerySection dog={dog} />
      </HeroScreen>
    );
  }
  return (
    <HeroScreen
      title={dog.name}
      isHeroFaded
      hero={<DogCoverPhoto dog={dog} />}
      headerAction={<Chip label={t('common:actions.edit')} onPress={openEditor} />}
    >
      <DogIntroduction dog={dog} />
      {isMissing && (
        <Notice
          tone="red"
          icon="map-marker-alert"
          title={t('profile.missing', { name: dog.name })}
          action={{ label: t('profile.viewReport'), onPress: openLostReport }}
        />
      )}
      <SectionLabel title={t('walk-history:title')} />
      <ListGroup>
        <DailyProgressRow dog={dog} />
      </ListGroup>
      <HealthSection dogId={dog.id} />
      <GallerySection dog={dog} />
      {!isMissing && (
        <ListGroup>
          <ListRow
            title={t('profile.reportLost')}
            leading={<IconTile icon="map-marker-alert" tone="red" />}
            onPress={openLostReport}
          />
        </ListGroup>
      )}
    </HeroScreen>
  );
}

export function DogProfileScreen({ route }: ScreenProps<'DogProfile'>) {
  const { t } = useTranslation('dogs');

  return (
    <DogLoader dogId={route.params.dogId} title={t('profile.title')}>
      {(dog) => <DogProfile key={dog.id} dog={dog} />}
    </DogLoader>
  );
}
