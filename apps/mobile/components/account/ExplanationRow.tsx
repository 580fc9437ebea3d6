import type { Tone } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface ExplanationRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
  onPress?: () => void;
}

/** A row whose text is never truncated. */
export function ExplanationRow({ icon, tone, title, text, onPress }: ExplanationRowProps) {
  return (
    <ListRow leading={<IconTile icon={icon} tone={tone} />} title={title} onPress={onPress}>
      <AppText variant="secondary">{text}</AppText>
    </ListRow>
  );
}
