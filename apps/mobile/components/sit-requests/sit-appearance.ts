import type { SitState } from '../../lib/sit-requests/sit-state';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';

export const APPEARANCE_BY_SIT_STATE: Record<SitState, { tone: Tone; icon: IconName }> = {
  open: { tone: 'purple', icon: 'home-heart' },
  offered: { tone: 'blue', icon: 'clock-outline' },
  accepted: { tone: 'green', icon: 'check-circle' },
  unconfirmed: { tone: 'amber', icon: 'calendar-alert' },
  matched: { tone: 'green', icon: 'check-circle' },
  notChosen: { tone: 'neutral', icon: 'hand-heart' },
  closed: { tone: 'neutral', icon: 'archive-outline' },
};
