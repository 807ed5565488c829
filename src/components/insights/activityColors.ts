import type { ActivityKind } from '@/lib/activity';
import type { ColorName } from '@/theme';

export const ACTIVITY_COLORS: Record<ActivityKind, ColorName> = {
  sleeping: 'sleep',
  feeding: 'feedingBar',
  playing: 'accent',
  untracked: 'hatching',
};
