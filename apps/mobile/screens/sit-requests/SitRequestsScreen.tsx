import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OpenRequestList } from '../../components/sit-requests/OpenRequestList';
import { OwnOfferList } from '../../components/sit-requests/OwnOfferList';
import { OwnRequestList } from '../../components/sit-requests/OwnRequestList';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { SegmentedPicker } from '../../components/ui/SegmentedPicker';
import type { ScreenProps } from '../../navigation/route-params';
import { spacing } from '../../theme/tokens';

const SECTIONS = ['browse', 'ownRequests', 'ownOffers'] as const;

export function SitRequestsScreen({ navigation }: ScreenProps<'SitRequests'>) {
  const { t } = useTranslation('sit-requests');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('browse');
  const sectionOptions = SECTIONS.map((value) => ({ value, label: t(`${value}.title`) }));
  const askAction = { label: t('ask'), onPress: () => navigation.navigate('SitRequestEditor', {}) };
  const browseAction = { label: t('ownOffers.browse'), onPress: () => setSection('browse') };

  return (
    <Screen title={t('title')} headerAction={<IconButton icon="plus" {...askAction} />}>
      <View style={styles.sections}>
        <SegmentedPicker
          label={t('sections')}
          options={sectionOptions}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'browse' && <OpenRequestList emptyAction={askAction} />}
      {section === 'ownRequests' && <OwnRequestList emptyAction={askAction} />}
      {section === 'ownOffers' && <OwnOfferList emptyAction={browseAction} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
