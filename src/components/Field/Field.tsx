import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { Label } from '../Label/Label';
import { useStyles } from './Field.styles';

interface Props extends TextInputProps {
  name: string;
  error?: string;
  /** Shares a row with another field. */
  beside?: boolean;
}

export function Field({ name, error, beside, ...input }: Props): ReactElement {
  const styles = useStyles();
  const { softText } = usePalette();
  return (
    <View style={[styles.field, beside && styles.shared]}>
      <Label kind="soft">{name}</Label>
      <TextInput
        aria-label={name}
        aria-invalid={error !== undefined}
        aria-disabled={input.readOnly}
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        placeholderTextColor={softText}
        style={[
          styles.input,
          error !== undefined && styles.invalid,
          input.readOnly && styles.locked,
        ]}
        {...input}
      />
      {error && <Label kind="error">{error}</Label>}
    </View>
  );
}
