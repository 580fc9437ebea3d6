import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ModalSheet } from '../ui/ModalSheet';

const TOPICS = [
  { name: 'shared', icon: 'paw', tone: 'green' },
  { name: 'approximate', icon: 'map-marker-radius', tone: 'blue' },
  { name: 'alerts', icon: 'bell-ring', tone: 'amber' },
] as const;

interface FirstWalkSheetProps {
  onContinue: () => void;
  onClose: () => void;
}

export function FirstWalkSheet({ onContinue, onClose }: FirstWalkSheetProps) {
  const { t } = useTranslation(['walking', 'common']);

  return (
    <ModalSheet onClose={onClose}>
      <AppText variant="title" role="heading">
        {t('intro.title')}
      </AppText>
      <View>
        {TOPICS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            isFlush
            title={t(`intro.${name}Title`)}
            subtitle={t(`intro.${name}Message`)}
            leading={<IconTile icon={icon} tone={tone} />}
          />
        ))}
      </View>
      <Button variant="success" label={t('common:actions.continue')} onPress={onContinue} />
    </ModalSheet>
  );
}
