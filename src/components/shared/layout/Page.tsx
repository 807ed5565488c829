import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { space } from '@/theme';
import { makeStyles } from '../useTheme';
import { column, useEdges } from './insets';

export interface Pinned {
  header?: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
}

/** What stays in place around a screen's scrolling part. */
export function Page({ header, footer, children }: PropsWithChildren<Pinned>) {
  const styles = useStyles();
  const { top, bottom } = useEdges();
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      {header ? <View style={styles.header}>{header}</View> : null}
      {children}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom - space.sm }}>
          <View style={[styles.footer, { paddingBottom: bottom }]}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

export function useEndPadding(footer: ReactNode) {
  const { bottom } = useEdges();
  return { paddingBottom: footer ? space.sm : bottom };
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  header: { ...column, paddingVertical: space.xs, gap: space.sm },
  footer: { ...column, paddingTop: space.sm, gap: space.xs, backgroundColor: colors.background },
}));
