import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { column } from './insets';
import { Page, useEndPadding, type Pinned } from './Page';
import { WhileInSight } from './WhileInSight';

interface Props<Row> extends Pinned {
  /** Scrolls away with the list. */
  top?: ReactNode;
  /** The list reports its end again for each new array. */
  rows: readonly Row[];
  keyOf: (row: Row) => string;
  /** Only rows of one kind are recycled into each other. */
  kindOf?: (row: Row) => string;
  renderRow: (row: Row, place: { first: boolean; last: boolean }) => ReactElement;
  empty?: ReactNode;
  /** Follows the last row. */
  end?: ReactElement | false;
  onEndReached?: () => void;
}

/** Rows out of sight would only delay the first picture, so they wait for a scroll. */
const DRAW_DISTANCE = { atFirst: 10, scrolled: 300 };

export function ListScreen<Row extends object>(props: Props<Row>) {
  const { header, footer, top, rows, keyOf, kindOf, renderRow, empty, end, onEndReached } = props;
  const endPadding = useEndPadding(footer);
  const [scrolled, setScrolled] = useState(false);
  // Null stands for the top. As a ListHeaderComponent, FlashList would draw its height again in unseen rows.
  const items = useMemo(() => [null, ...rows], [rows]);
  const lead = (
    <View style={styles.lead}>
      {top ? <View style={styles.top}>{top}</View> : null}
      {rows.length === 0 && empty}
    </View>
  );
  return (
    <Page header={header} footer={footer}>
      <View style={styles.list}>
        <WhileInSight>
          <FlashList
            data={items}
            keyExtractor={(row) => (row ? keyOf(row) : 'top')}
            getItemType={(row) => (row ? kindOf?.(row) : 'top')}
            renderItem={({ item: row, index }) =>
              row ? renderRow(row, { first: index === 1, last: index === rows.length }) : lead
            }
            ListFooterComponent={end ? <View style={styles.end}>{end}</View> : null}
            drawDistance={scrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atFirst}
            onScroll={() => setScrolled(true)}
            onEndReached={onEndReached}
            onEndReachedThreshold={1}
            keyboardShouldPersistTaps="handled"
            // Lists are newest first: an entry added at the top must come into view.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingHorizontal: space.gutter, ...endPadding }}
          />
        </WhileInSight>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { ...column, flex: 1, paddingHorizontal: 0 },
  lead: { paddingTop: space.xs },
  top: { gap: space.sm, paddingBottom: space.sm },
  end: { paddingTop: space.md },
});
