import { toPoint } from '@crosspaws/domain/geo/point';
import type { Walk } from '@crosspaws/domain/walking/walk';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useSession } from '../../hooks/core/use-session';
import { endWalk } from '../../lib/walking/end-walk';
import { headBack } from '../../lib/walking/walk-route';
import { useSessionStore } from '../../stores/session-store';
import { spacing } from '../../theme/tokens';
import type { MenuItem } from '../ui/ActionSheet';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { OverflowMenu } from '../ui/OverflowMenu';
import { SlideToConfirm } from '../ui/SlideToConfirm';

interface WalkActionsProps {
  walk: Walk;
  onChangeDestination: () => void;
}

/** The walking panel's controls. On arrival, the next legs are offered as labelled buttons. */
export function WalkActions({ walk, onChangeDestination }: WalkActionsProps) {
  const { t } = useTranslation('walking');
  const session = useSession();
  const navigation = useAppNavigation();
  const { startPoint, destination, hasArrived, dogs } = walk;
  const canHeadBack = startPoint !== null && !destination?.isWalkStart;
  // A completed loop normally ends at the walk's start.
  const isHeadBackPrimary = canHeadBack && hasArrived && !destination?.loop;
  const headBackAction = { label: t('legs.headBack'), onPress: () => headBack(session) };
  const changeAction = {
    label: t(destination ? 'legs.changeDestination' : 'legs.chooseDestination'),
    onPress: onChangeDestination,
  };

  function reportLostDog() {
    const { fix } = useSessionStore.getState();
    navigation.navigate('LostReportEditor', {
      dogId: dogs.at(0)?.id,
      lastSeenPoint: fix ? toPoint(fix) : undefined,
    });
  }

  const menuItems: MenuItem[] = [
    { ...changeAction, icon: 'map-marker-path' },
    {
      label: t('menu.chats'),
      icon: 'chat',
      onPress: () => navigation.navigate('Tabs', { screen: 'Chats' }),
    },
    { label: t('menu.ranOff'), icon: 'alert', isDestructive: true, onPress: reportLostDog },
  ];

  return (
    <>
      {hasArrived && (
        <View style={styles.row}>
          {isHeadBackPrimary && (
            <View style={styles.legButton}>
              <Button size="small" {...headBackAction} />
            </View>
          )}
          <View style={styles.legButton}>
            <Button size="small" variant="secondary" {...changeAction} />
          </View>
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.slider}>
          <SlideToConfirm label={t('endWalk')} onConfirm={() => endWalk(session)} />
        </View>
        {canHeadBack && !isHeadBackPrimary && (
          <IconButton variant="secondary" color="text" icon="keyboard-return" {...headBackAction} />
        )}
        <OverflowMenu variant="secondary" items={menuItems} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  legButton: { flexGrow: 1, maxWidth: '100%' },
  slider: { flex: 1 },
});
