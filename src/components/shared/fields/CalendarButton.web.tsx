import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/theme';
import { typography } from '@/typography';
import { useTheme } from '../useTheme';
import type { CalendarButtonProps } from './calendar';

const COMPLETE = { date: /^[12]\d{3}-/, time: /^\d\d:\d\d$/ };

/** The browser's own input lies unseen over the children, and shows itself only to someone typing. */
export function CalendarButton({
  mode,
  label,
  value,
  min,
  max,
  onChange,
  style,
  children,
}: CalendarButtonProps) {
  const { colors, dark } = useTheme();
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <View style={style}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={typed ?? value ?? ''}
        min={min}
        max={max}
        onClick={(event) => event.currentTarget.showPicker()}
        onKeyDown={(event) => setTyped(event.currentTarget.value)}
        onBlur={() => setTyped(null)}
        onChange={({ currentTarget: input }) => {
          if (typed !== null) setTyped(input.value);
          // A typed date outside min and max goes through, so that the form can say what is wrong.
          if (COMPLETE[mode].test(input.value)) onChange(input.value);
        }}
        style={{
          ...overlay,
          opacity: typed === null ? 0 : 1,
          color: colors.text,
          background: colors.card,
          colorScheme: dark ? 'dark' : 'light',
        }}
      />
    </View>
  );
}

const overlay: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  boxSizing: 'border-box',
  padding: `0 ${space.md}px`,
  border: 0,
  borderRadius: radius.md,
  fontFamily: typography.lead.fontFamily,
  fontSize: typography.lead.fontSize,
  cursor: 'pointer',
};
