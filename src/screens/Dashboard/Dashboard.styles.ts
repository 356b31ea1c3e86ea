import { GUTTER } from '../../constants/layout';
import { paletteSheet } from '../../hooks/usePalette';

export const useStyles = paletteSheet(palette => ({
  grid: {
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: GUTTER,
  },
  row: { flexDirection: 'row', gap: GUTTER, marginBottom: GUTTER },
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GUTTER,
  },
  centred: { textAlign: 'center' },
  notice: {
    marginBottom: GUTTER,
    padding: 12,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: palette.danger,
    backgroundColor: palette.card,
  },
  noticeText: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
}));
