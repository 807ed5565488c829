import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { size, space } from '@/theme';
import { column } from './insets';
import { Page, useEndPadding, type Pinned } from './Page';

/** Room below a focused field for its message and the button that follows. */
const ABOVE_KEYBOARD = 2 * size.control + space.xl;

export function Screen({
  scroll = true,
  children,
  ...pinned
}: PropsWithChildren<Pinned & { scroll?: boolean }>) {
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...column, flexGrow: 1, paddingTop: space.xs, gap: space.sm },
});
