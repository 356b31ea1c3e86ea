import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useStyles } from './Session.styles';

interface Props {
  text: string;
  filled?: boolean;
  /** Large enough to read from across a room. */
  loud?: boolean;
  testID?: string;
}

export function Pill({ text, filled, loud, testID }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pill, filled && styles.filled]}>
      <Text
        testID={testID}
        maxFontSizeMultiplier={loud ? 1 : undefined}
        style={[
          styles.pillText,
          filled && styles.filledText,
          loud && styles.loudText,
        ]}
      >
        {text}
      </Text>
    </View>
  );
}
