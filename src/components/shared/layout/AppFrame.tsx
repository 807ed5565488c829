import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { space } from '@/theme';
import { makeStyles } from '../useTheme';
import { useKeepClear } from './clearance';
import { column, InsideFrame, useEdges } from './insets';

/**
 * Holds the app-wide banners above a navigator and takes the top inset for both. Sheets open in
 * here, so they can use every provider around the frame. Every sheet stays below the banners, so
 * that none can hide an alert.
 */
export function AppFrame({ banners, children }: PropsWithChildren<{ banners?: ReactNode }>) {
  const styles = useStyles();
  const { top } = useEdges();
  const [height, setHeight] = useState(0);
  useKeepClear('banners', height && top + height);
  return (
    <Portal.Host>
      <View style={[styles.frame, { paddingTop: top }]}>
        <ScrollView
          style={styles.banners}
          contentContainerStyle={styles.stack}
          alwaysBounceVertical={false}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          {banners}
        </ScrollView>
        <InsideFrame value>
          <View style={styles.screens}>
            <Portal.Host>{children}</Portal.Host>
          </View>
        </InsideFrame>
      </View>
    </Portal.Host>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  // Several alerts at once scroll rather than push the screen away.
  banners: { flexGrow: 0, flexShrink: 0, maxHeight: '45%', zIndex: 1 },
  screens: { flex: 1 },
  stack: { ...column, gap: space.xs },
}));
