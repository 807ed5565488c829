import { useIsFocused } from 'expo-router';
import { Activity, type PropsWithChildren } from 'react';

/** A browser gives a covered screen no size. A list left running there would find room for all its pages. */
export function WhileInSight({ children }: PropsWithChildren) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
