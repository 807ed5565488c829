import { useIsFocused } from 'expo-router';
import { use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { space } from '@/theme';
import { makeStyles } from '../useTheme';
import { useKeepClear } from './clearance';
import { column, InsideTabs, useEdges } from './insets';

export interface Pinned {
  header?: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
}

function AboveTabBar(props: ViewProps) {
  const [height, setHeight] = useState(0);
  useKeepClear('footer', useIsFocused() ? height : 0);
  return <View {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />;
}

/** What stays in place around a screen's scrolling part. */
export function Page({ header, footer, children }: PropsWithChildren<Pinned>) {
  const styles = useStyles();
  const { top, bottom } = useEdges();
  const Footer = use(InsideTabs) ? AboveTabBar : View;
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      {header ? <View style={styles.header}>{header}</View> : null}
      {children}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom - space.sm }}>
          <Footer style={[styles.footer, { paddingBottom: bottom }]}>{footer}</Footer>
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
