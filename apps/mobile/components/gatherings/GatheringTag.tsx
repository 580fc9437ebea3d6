import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';
import { Tag } from '../ui/Tag';

const APPEARANCE_BY_KIND = {
  hosting: { tone: 'green', icon: 'star' },
  going: { tone: 'green', icon: 'check' },
  invited: { tone: 'blue', icon: 'email' },
  full: { tone: 'amber' },
  cancelled: { tone: 'red' },
  past: { tone: 'neutral' },
  done: { tone: 'neutral' },
} satisfies Record<string, { tone: Tone; icon?: IconName }>;

interface GatheringTagProps {
  kind: keyof typeof APPEARANCE_BY_KIND;
}

export function GatheringTag({ kind }: GatheringTagProps) {
  const { t } = useTranslation('events');
  return <Tag {...APPEARANCE_BY_KIND[kind]} label={t(`tags.${kind}`)} />;
}
