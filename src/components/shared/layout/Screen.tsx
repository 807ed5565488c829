import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { size, space } from '@/theme';
import { makeStyles } from '../useTheme';
import { column, useEdges } from './insets';

interface Pinned {
  header?: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
}

/** Room below a focused field for its message and the button that follows. */
const ABOVE_KEYBOARD = 2 * size.control + space.xl;

function Page({ header, footer, children }: PropsWithChildren<Pinned>) {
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

function useEndPadding(footer: ReactNode) {
  const { bottom } = useEdges();
  return { paddingBottom: footer ? space.sm : bottom };
}

export function Screen({
  scroll = true,
  children,
  ...pinned
}: PropsWithChildren<Pinned & { scroll?: boolean }>) {
  const styles = useStyles();
  const content = [styles.content, useEndPadding(pinned.footer)];
  return (
    <Page {...pinned}>
      {scroll ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={ABOVE_KEYBOARD}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[content, styles.fill]}>{children}</View>
      )}
    </Page>
  );
}

/** A `drawDistance` for a short list under a chart that fills the screen: rows far below would only delay it. */
export const BELOW_A_CHART = 10;

interface ListScreenProps<Item> extends Pinned, FlashListProps<Item> {
  /** Scrolls away with the list. */
  top?: ReactNode;
  empty?: ReactElement | null;
}

export function ListScreen<Item>({ header, footer, top, empty, ...list }: ListScreenProps<Item>) {
  const styles = useStyles();
  const endPadding = useEndPadding(footer);
  return (
    <Page header={header} footer={footer}>
      <View style={styles.list}>
        <FlashList
          ListHeaderComponent={top ? <View style={styles.top}>{top}</View> : null}
          ListEmptyComponent={empty}
          onEndReachedThreshold={1}
          keyboardShouldPersistTaps="handled"
          // Lists are newest first: an entry added at the top must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: space.gutter, paddingTop: space.xs, ...endPadding }}
          {...list}
        />
      </View>
    </Page>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { ...column, paddingVertical: space.xs, gap: space.sm },
  content: { ...column, flexGrow: 1, paddingTop: space.xs, gap: space.sm },
  footer: { ...column, paddingTop: space.sm, gap: space.xs, backgroundColor: colors.background },
  list: { ...column, flex: 1, paddingHorizontal: 0 },
  top: { gap: space.sm, paddingBottom: space.sm },
}));
