import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog } from 'react-native-paper';
import { t } from '@/locales';
import { space } from '@/theme';
import { Button } from '../controls/Button';
import { Text, TextOrNode } from '../display/Text';
import { Column, Row } from '../layout/Stacks';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(async () => false);

/** Asks a yes-or-no question. Dismissing it is a no. */
export const useConfirm = () => use(ConfirmContext);

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [asked, setAsked] = useState<(Question & { resolve: (yes: boolean) => void }) | null>(null);
  const confirm = useCallback((question: Question) => {
    Keyboard.dismiss();
    return new Promise<boolean>((resolve) => setAsked({ ...question, resolve }));
  }, []);
  const answer = (yes: boolean) => {
    asked?.resolve(yes);
    setAsked(null);
  };
  // On iOS Paper gives this to an inner view, where a percentage is of the dialog's own height and clips it.
  const maxHeight = 0.85 * useWindowDimensions().height;

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Dialog visible onDismiss={() => answer(false)} style={[styles.dialog, { maxHeight }]}>
          <ScrollView role="alertdialog" aria-modal aria-label={asked.title} alwaysBounceVertical={false}>
            <Column style={styles.content}>
              <Text variant="heading" role="heading">
                {asked.title}
              </Text>
              <TextOrNode color="secondary">{asked.message}</TextOrNode>
              <Row wrap style={styles.buttons}>
                <Button
                  grow
                  variant="tonal"
                  label={asked.cancelLabel ?? t('common.cancel')}
                  onPress={() => answer(false)}
                />
                <Button
                  grow
                  tone={asked.destructive ? 'alert' : 'accent'}
                  label={asked.confirmLabel}
                  onPress={() => answer(true)}
                />
              </Row>
            </Column>
          </ScrollView>
        </Dialog>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 400, marginHorizontal: 0, alignSelf: 'center' },
  content: { paddingHorizontal: space.xl, paddingBottom: space.xl },
  buttons: { paddingTop: space.sm },
});
