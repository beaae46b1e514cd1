import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';

/** Children side by side. With `wrap` they move to a new line when large text leaves no room. */
export function Row({ gap = space.sm, wrap, justify, style, ...props }) {
  const layout = { gap, justifyContent: justify, flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <View style={[styles.row, layout, style]} {...props} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });

export const flex = StyleSheet.create({ fill: { flex: 1 }, shrink: { flexShrink: 1 } });
