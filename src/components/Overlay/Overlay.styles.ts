import { GUTTER } from '../../constants/layout';
import { SCRIM, SHADOW } from '../../constants/palette';
import { paletteSheet } from '../../hooks/usePalette';

export const useStyles = paletteSheet(palette => ({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: GUTTER,
    backgroundColor: SCRIM,
  },
  panel: {
    width: '92%',
    maxWidth: 480,
    padding: GUTTER,
    gap: 8,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: SHADOW,
  },
  answers: { justifyContent: 'flex-end', marginTop: 8 },
  toast: { borderWidth: 2, borderColor: palette.accent },
}));
