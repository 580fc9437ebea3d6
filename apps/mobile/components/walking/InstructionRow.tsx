import type { Instruction } from '../../lib/walking/guidance-text';
import { SharingToggle } from '../presence/SharingToggle';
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

interface InstructionRowProps {
  instruction: Instruction;
}

export function InstructionRow({ instruction }: InstructionRowProps) {
  const { kind, title, detail } = instruction;

  return (
    <ListRow
      isFlush
      title={title}
      subtitle={detail}
      leading={<IconTile icon={ICONS[kind]} tone={kind === 'destination' ? 'green' : 'blue'} />}
      trailing={<SharingToggle />}
    />
  );
}
