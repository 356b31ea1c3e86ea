import { GUTTER, TOUCH_TARGET } from '../../constants/layout';
import { SHADOW } from '../../constants/palette';
import { paletteSheet } from '../../hooks/usePalette';

export const useStyles = paletteSheet(palette => ({
  heading: { marginLeft: 4 },
  card: {
    borderRadius: 16,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: SHADOW,
  },
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
  block: { padding: GUTTER, gap: 12 },
  row: {
    minHeight: TOUCH_TARGET + 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  slider: { width: '100%', height: TOUCH_TARGET },
}));
