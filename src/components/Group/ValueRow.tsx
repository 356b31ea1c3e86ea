import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Label } from '../Label/Label';
import { useStyles } from './Group.styles';

interface Props {
  name: string;
  value: string;
  testID?: string;
}

export function ValueRow({ name, value, testID }: Props): ReactElement {
  return (
    <View accessible style={useStyles().row}>
      <Label>{name}</Label>
      <Label kind="strong" testID={testID}>
        {value}
      </Label>
    </View>
  );
}
