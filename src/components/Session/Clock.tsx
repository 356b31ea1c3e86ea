import { memo, useMemo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { remainingSec } from '../../timing/formulas';
import type { Session } from '../../types/session';
import { formatClock, spellDuration } from '../../utils/format';
import { useStyles } from './Session.styles';

/** The width of "00:00:00" in the clock's font, in ems, with a little to spare. */
const CLOCK_EMS = 3.66;
const DIGIT_EMS = 0.51;

interface Props {
  session: Session;
  width: number;
  maxHeight?: number;
  testID: string;
}

/** The only part of a clock that a tick draws again. */
const Digits = ({ session }: Pick<Props, 'session'>): string =>
  formatClock(useNow(now => remainingSec(session, now)));

/** The time left, as large as fits. Its label moves by the minute, so a screen reader stays quiet. */
export const Clock = memo(function Face({
  session,
  width,
  maxHeight = Infinity,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  const minutes = useNow(now => Math.ceil(remainingSec(session, now) / 60));
  // A device clock set back by days can need more digits for the hours.
  const ems = CLOCK_EMS + (formatClock(minutes * 60).length - 8) * DIGIT_EMS;
  const size = Math.floor(Math.min(width / ems, maxHeight));
  const [box, type] = useMemo(
    () => [
      { width, height: size },
      { fontSize: size, lineHeight: size },
    ],
    [width, size],
  );
  return (
    <View
      accessible
      role="timer"
      aria-label={
        minutes > 0
          ? `Up to ${spellDuration(minutes * 60)} remaining`
          : 'Time is up'
      }
      style={[styles.clock, box]}
    >
      <Text
        testID={testID}
        allowFontScaling={false}
        numberOfLines={1}
        importantForAccessibility="no"
        style={[styles.digits, type]}
      >
        <Digits session={session} />
      </Text>
    </View>
  );
});
