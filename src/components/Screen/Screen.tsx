import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../Button/Button';
import { common } from '../common.styles';
import { Label } from '../Label/Label';
import { useStyles } from './Screen.styles';

interface Props {
  title?: string;
  actions?: ReactNode;
  onBack?(): void;
}

/** A page with a top bar, clear of the notch, the system's bars and the keyboard. */
export function Screen({
  title,
  actions,
  onBack,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const styles = useStyles();
  return (
    // Android draws edge to edge, so it no longer resizes the window for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={common.fill}>
        <View style={[common.wrap, styles.bar]}>
          {onBack && (
            <Button name="Back" glyph="‹" repeatable onPress={onBack} />
          )}
          <View style={[common.grow, common.shrink]}>
            {title && <Label kind="screen">{title}</Label>}
          </View>
          {actions}
        </View>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
