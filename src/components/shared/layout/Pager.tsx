import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';

interface Props<Item> {
  items: readonly Item[];
  index: number;
  onTurn: (index: number) => void;
  children: (item: Item, room: LayoutRectangle) => ReactNode;
}

/** Fills its parent with one item at a time, turned by a swipe or by `index`. Only neighbours are mounted. */
export function Pager<Item>({ items, index, onTurn, children }: Props<Item>) {
  const [room, setRoom] = useState<LayoutRectangle>();
  const scroller = useRef<ScrollView>(null);
  const scrolledTo = useRef(0);
  const width = room?.width ?? 0;

  useEffect(() => {
    if (scrolledTo.current !== index) scroller.current?.scrollTo({ x: index * width, animated: false });
  }, [index, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      style={styles.fill}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      onContentSizeChange={() => scroller.current?.scrollTo({ x: index * width, animated: false })}
      onScroll={({ nativeEvent }) => {
        const nearest = Math.round(nativeEvent.contentOffset.x / width);
        if (!(nearest in items)) return;
        scrolledTo.current = nearest;
        onTurn(nearest);
      }}
    >
      {room &&
        items.map((item, place) => (
          <View key={place} aria-hidden={place !== index} style={{ width, height: room.height }}>
            {Math.abs(place - index) <= 1 && children(item, room)}
          </View>
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
