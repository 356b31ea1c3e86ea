import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GUTTER } from '../../constants/layout';
import { useSafeSize } from '../../hooks/useSafeSize';
import type { Session } from '../../types/session';
import { Clock } from './Clock';
import { Controls } from './Controls';
import { Heading } from './Heading';
import { useStyles } from './Session.styles';

/** A session's clock across the whole screen, with its controls. */
export function ClockPanel({ session }: { session: Session }): ReactElement {
  const { width, height } = useSafeSize();
  return (
    <View style={useStyles().card}>
      <Heading session={session} statusID="detail-status" />
      <Clock
        session={session}
        width={width - 4 * GUTTER}
        maxHeight={height * 0.42}
        testID="detail-clock"
      />
      <Controls session={session} finishName="Finish early" />
    </View>
  );
}
