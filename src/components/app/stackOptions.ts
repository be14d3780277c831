import { colors } from '@/theme';

/** The options of every stack navigator. Screens draw their own headers. */
export const STACK_OPTIONS = {
  headerShown: false,
  // iOS 26 swipes back from anywhere by default, which competes with dragging a slider or the map.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: colors.background },
};
