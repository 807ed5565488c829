import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { t } from '@/locales';
import { radius, size } from '@/theme';
import { BabiesSheet } from './BabiesSheet';

// A longer name would break in mid-word at title size on a narrow phone.
const LONG_NAME = 10;

/** The shown baby's name as a header's title. Tapping it opens the list of babies. */
export function BabySwitcher() {
  const { name } = useBaby();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('account.switcher.open', { name })}
        onPress={() => setOpen(true)}
        style={styles.name}
      >
        <Text variant={name.length > LONG_NAME ? 'figure' : 'title'} numberOfLines={2}>
          {name}
        </Text>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
      {open && <BabiesSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: size.touch,
    borderRadius: radius.sm / 2,
  },
});
