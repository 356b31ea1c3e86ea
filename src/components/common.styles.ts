import { StyleSheet } from 'react-native';
import { COLUMN_WIDTH, GUTTER } from '../constants/layout';

export const common = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  stack: { gap: 8 },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  apart: { justifyContent: 'space-between' },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    padding: GUTTER,
    gap: GUTTER,
  },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
