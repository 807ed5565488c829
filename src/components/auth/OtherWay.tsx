import { StyleSheet } from 'react-native';
import { Text, Touchable, type Action } from '@/components/shared';
import { radius, size, space } from '@/theme';

/** A question with its answer as a link, such as "New to Pipit? Create an account". */
export function OtherWay({ question, label, onPress }: Action & { question: string }) {
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Text color="secondary" center>
        {`${question} `}
        <Text variant="strong" color="accent">
          {label}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    borderRadius: radius.lg,
  },
});
