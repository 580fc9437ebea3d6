import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Without the bottom inset. The default of 49 clips our labels. */
const TAB_BAR_HEIGHT = 54;

export function useTabBarHeight(): number {
  return TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
}
