import { Text, type TextProps } from './Text';

interface Props extends Omit<TextProps, 'children'> {
  value: string | number;
  unit?: string;
}

export function HeroNumber({ value, unit, color = 'text', variant = 'hero', ...rest }: Props) {
  return (
    <Text variant={variant} color={color} {...rest}>
      {value}
      {unit ? <Text color={color === 'text' ? 'secondary' : color}> {unit}</Text> : null}
    </Text>
  );
}
