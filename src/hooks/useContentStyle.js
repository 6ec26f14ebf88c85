import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../constants/theme';

/** The `contentContainerStyle` of a screen's list or scroll view: gutters, and room for the FAB or home bar. */
export function useContentStyle({ hasFab } = {}) {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return {
    flexGrow: 1,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: (hasFab ? sizes.fabClearance : spacing.lg) + (hasTabBar ? 0 : insets.bottom),
  };
}
