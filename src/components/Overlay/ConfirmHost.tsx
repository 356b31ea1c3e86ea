import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Modal, ScrollView, View } from 'react-native';
import {
  ConfirmContext,
  type Confirm,
  type Question,
} from '../../hooks/useConfirm';
import { Button } from '../Button/Button';
import { common } from '../common.styles';
import { Label } from '../Label/Label';
import { useStyles } from './Overlay.styles';

interface Asked extends Question {
  resolve(agreed: boolean): void;
}

/** Our own dialog, since `Alert.alert` does nothing in a browser and ignores the app's theme. */
export function ConfirmHost({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const [asked, setAsked] = useState<Asked | null>(null);
  const confirm: Confirm = useCallback(
    question => new Promise(resolve => setAsked({ ...question, resolve })),
    [],
  );

  function answer(agreed: boolean): void {
    asked?.resolve(agreed);
    setAsked(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Modal
          transparent
          aria-label={asked.title}
          supportedOrientations={[
            'portrait',
            'portrait-upside-down',
            'landscape',
          ]}
          onRequestClose={() => answer(false)}
        >
          <ScrollView contentContainerStyle={styles.scrim}>
            <View style={styles.panel}>
              <Label kind="title" role="heading">
                {asked.title}
              </Label>
              <Label>{asked.detail}</Label>
              <View style={[common.wrap, styles.answers]}>
                <Button
                  name="Cancel"
                  testID="confirm-cancel"
                  onPress={() => answer(false)}
                />
                <Button
                  name={asked.accept}
                  look="filled"
                  testID="confirm-accept"
                  onPress={() => answer(true)}
                />
              </View>
            </View>
          </ScrollView>
        </Modal>
      )}
    </ConfirmContext>
  );
}
