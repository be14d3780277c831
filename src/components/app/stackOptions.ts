import { colors } from '@/theme';

/** The options of every stack navigator. Screens draw their own headers. */
export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.background } };
