import type { PropsWithChildren, ReactNode } from 'react';
import { radius, size, space, type ColorName } from '@/theme';
import { typography } from '@/typography';
import { Text, TextOrNode } from '../display/Text';
import { Column, Row } from '../layout/Stacks';
import { makeStyles } from '../useTheme';

export interface FieldProps {
  label: string;
  error?: string | null;
  hint?: string | null;
  hintColor?: ColorName;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

export function FieldMessage({ error, hint, hintColor = 'muted' }: FieldProps) {
  return error ? (
    <Text variant="caption" color="alert" role="alert" aria-live="polite">
      {error}
    </Text>
  ) : (
    <TextOrNode variant="caption" color={hintColor}>
      {hint}
    </TextOrNode>
  );
}

export function Field(props: PropsWithChildren<FieldProps & { corner?: ReactNode }>) {
  const { label, corner, grow, children } = props;
  return (
    <Column gap={space.xs} grow={grow}>
      <Row spread>
        <Text variant="label" color="secondary">
          {label}
        </Text>
        {corner}
      </Row>
      {children}
      <FieldMessage {...props} />
    </Column>
  );
}

/** The outlined box that every kind of field is drawn in. */
export const useBoxStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.alert, boxShadow: `inset 0 0 0 1px ${colors.alert}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: space.md,
    // A line height would push a one-line input's text off centre on iOS.
    fontFamily: typography.lead.fontFamily,
    fontSize: typography.lead.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
