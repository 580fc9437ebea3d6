import type { Walk } from '@crosspaws/domain/walking/walk';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { getInstruction, type Instruction } from '../../lib/walking/guidance-text';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useSessionStore } from '../../stores/session-store';
import { radii, shadows } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const ICONS: Record<Instruction['kind'], IconName> = {
  straight: 'arrow-up',
  'slight-left': 'arrow-top-left',
  left: 'arrow-left-top',
  'slight-right': 'arrow-top-right',
  right: 'arrow-right-top',
  'u-turn': 'arrow-u-down-left',
  destination: 'flag-checkered',
  compass: 'compass-outline',
  'just-walk': 'walk',
};

interface InstructionCardProps {
  walk: Walk;
}

export function InstructionCard({ walk }: InstructionCardProps) {
  const { colors } = useTheme();
  const { route, isLoadingRoute } = useActiveWalkStore();
  const position = useSessionStore((state) => state.fix);
  const { kind, title, detail } = getInstruction({ walk, route, isLoadingRoute, position });

  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <ListRow
        title={title}
        subtitle={detail}
        leading={<IconTile icon={ICONS[kind]} tone={kind === 'destination' ? 'green' : 'blue'} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({ card: { ...shadows.floating, borderRadius: radii.card } });
