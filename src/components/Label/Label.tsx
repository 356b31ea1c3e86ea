import type { ReactElement } from 'react';
import { Text, type Role, type TextProps } from 'react-native';
import { common } from '../common.styles';
import { useStyles } from './Label.styles';

type Kind = keyof ReturnType<typeof useStyles>;

const ROLES: Partial<Record<Kind, Role>> = {
  screen: 'heading',
  heading: 'heading',
  error: 'alert',
};

export function Label({
  kind = 'body',
  style,
  ...text
}: TextProps & { kind?: Kind }): ReactElement {
  const styles = useStyles();
  return (
    <Text
      role={ROLES[kind]}
      style={[common.shrink, styles[kind], style]}
      {...text}
    />
  );
}
