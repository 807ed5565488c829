import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/theme';

export const InsideFrame = createContext(false);
export const InsideTabs = createContext(false);

/** How far the floating tab bar stands above the bottom of the display. */
export const useTabBarOffset = () => Math.max(useSafeAreaInsets().bottom, size.tabBarMargin);

/** The room a screen must leave for the status bar, and for the home bar or tab bar. */
export function useEdges() {
  const { top } = useSafeAreaInsets();
  return {
    top: use(InsideFrame) ? 0 : Math.max(top, space.sm),
    bottom: useTabBarOffset() + (use(InsideTabs) ? size.tabBar : 0) + space.sm,
  };
}

export const column = {
  width: '100%',
  maxWidth: size.column,
  alignSelf: 'center',
  paddingHorizontal: space.gutter,
} as const;
