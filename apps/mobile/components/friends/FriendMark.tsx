import { useTheme } from '../../hooks/core/use-theme';
import { sizes } from '../../theme/tokens';
import { Icon } from '../ui/Icon';

/** Marks a friend's dog. Screen readers skip it, so the parent's label must say it too. */
export function FriendMark() {
  const { colors } = useTheme();
  return <Icon name="account-heart" size={sizes.iconSmall} color={colors.accent} />;
}
