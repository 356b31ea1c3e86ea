import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { common } from '../common.styles';
import { useStyles } from './Group.styles';

export function PressRow(
  props: PropsWithChildren<Omit<PressableProps, 'children'>>,
): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      style={({ pressed }) => [
        styles.row,
        pressed && common.pressed,
        props.disabled && common.disabled,
      ]}
      {...props}
    />
  );
}
