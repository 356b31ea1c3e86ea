import { GUTTER } from '../../constants/layout';
import { paletteSheet } from '../../hooks/usePalette';

export const useStyles = paletteSheet(palette => ({
  page: { flex: 1, backgroundColor: palette.card },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
  },
  middle: { flex: 1, justifyContent: 'center' },
}));
