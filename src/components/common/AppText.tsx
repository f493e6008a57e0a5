import { palette } from '@molaro/client/palette';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typography } from '../../styles/typography';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  colour?: keyof typeof palette;
  centred?: boolean;
}

export function AppText({
  variant = 'body',
  colour = 'body',
  centred,
  style,
  ...textProps
}: Props) {
  return (
    <Text
      style={[
        typography[variant],
        { color: palette[colour] },
        centred && styles.centred,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});
