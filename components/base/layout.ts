import { StyleSheet } from 'react-native';

export const SCREEN_PADDING = 20;
export const MIN_TARGET_SIZE = 48;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  column: { gap: 10 },
  list: { flexGrow: 1, gap: 10, paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
});
