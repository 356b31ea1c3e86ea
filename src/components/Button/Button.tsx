import type { ReactElement } from 'react';
import { Pressable, Text, type PressableProps } from 'react-native';
import { useSingleTap } from '../../hooks/useSingleTap';
import { common } from '../common.styles';
import { useStyles } from './Button.styles';

interface Props
  extends Pick<
    PressableProps,
    'role' | 'aria-checked' | 'testID' | 'disabled'
  > {
  name: string;
  /** Read after the name, as in "Pause, Maths P1". */
  context?: string;
  /** Shown in place of the name. */
  glyph?: string;
  look?: 'plain' | 'filled' | 'danger';
  grow?: boolean;
  /** Lets a double tap act twice. */
  repeatable?: boolean;
  onPress(): void;
}

export function Button({
  name,
  context,
  glyph,
  look,
  grow,
  repeatable,
  onPress,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const once = useSingleTap(onPress);
  return (
    <Pressable
      role="button"
      aria-label={context ? `${name}, ${context}` : name}
      onPress={repeatable ? onPress : once}
      style={({ pressed }) => [
        styles.pill,
        rest.role === 'radio' && styles.chip,
        look === 'filled' && styles.filled,
        grow && common.grow,
        pressed && common.pressed,
        rest.disabled && common.disabled,
      ]}
      {...rest}
    >
      <Text
        style={[
          styles.text,
          look === 'filled' && styles.filledText,
          look === 'danger' && styles.dangerText,
          glyph !== undefined && styles.glyph,
        ]}
      >
        {glyph ?? name}
      </Text>
    </Pressable>
  );
}
