import { GUTTER } from '../../constants/layout';
import { paletteSheet } from '../../hooks/usePalette';

export const useStyles = paletteSheet(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  bar: { paddingHorizontal: GUTTER, paddingVertical: 8 },
}));
