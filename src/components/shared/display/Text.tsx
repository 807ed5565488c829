import { Children, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/theme';
import { typography, type TextVariant } from '@/typography';
import { useTheme } from '../useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
}

/** Text that is already large grows less with the system's text size, as the platforms' own titles do. */
const maxScale = (fontSize: number) => Math.min(2, Math.max(1.4, 26 / fontSize));

/** Neither font has "₂", so the 2 of SpO2 is set small. */
function withSmallTwo(child: ReactNode, fontSize: number): ReactNode {
  if (typeof child !== 'string' || !child.includes('SpO2')) return child;
  return child.split('SpO2').flatMap((part, index) =>
    index === 0
      ? [part]
      : [
          'SpO',
          <NativeText key={index} style={{ fontSize: Math.round(fontSize * 0.72) }}>
            2
          </NativeText>,
          part,
        ],
  );
}

export function Text({ variant = 'body', color = 'text', center, style, children, ...rest }: TextProps) {
  const { colors } = useTheme();
  const { fontSize } = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale(fontSize)}
      style={[styles.base, styles[variant], { color: colors[color] }, center && styles.center, style]}
      {...rest}
    >
      {Children.map(children, (child) => withSmallTwo(child, fontSize))}
    </NativeText>
  );
}

/** A slot that styles plain text and leaves any other content, or none, as it is. */
export function TextOrNode({ children, ...rest }: TextProps) {
  if (children === '') return null;
  const plain = typeof children === 'string' || typeof children === 'number';
  return plain ? <Text {...rest}>{children}</Text> : children;
}

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
});
