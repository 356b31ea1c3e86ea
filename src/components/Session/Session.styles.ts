import {
  CLOCK_FONT,
  GUTTER,
  PILL_RADIUS,
  TOUCH_TARGET,
} from '../../constants/layout';
import { SHADOW } from '../../constants/palette';
import { paletteSheet } from '../../hooks/usePalette';

export const useStyles = paletteSheet(palette => ({
  card: {
    padding: GUTTER,
    paddingTop: 8,
    gap: 4,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: SHADOW,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
  },
  name: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  actions: { marginTop: 'auto', paddingTop: 8 },
  clock: { alignSelf: 'center' },
  digits: {
    color: palette.text,
    fontFamily: CLOCK_FONT,
    textAlign: 'center',
    includeFontPadding: false,
  },
  pill: {
    paddingHorizontal: 12,
    paddingVertical: 3,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    borderColor: palette.border,
  },
  filled: { backgroundColor: palette.accent, borderColor: palette.accent },
  pillText: { color: palette.text, fontSize: 14, fontWeight: '600' },
  filledText: { color: palette.onAccent },
  loudText: {
    fontFamily: CLOCK_FONT,
    fontWeight: 'normal',
    fontSize: 28,
    textTransform: 'uppercase',
  },
}));
