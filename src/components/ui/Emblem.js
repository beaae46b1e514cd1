import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius, space } from '../../constants/theme';
import { Glyph } from './Glyph';

/** A large icon in a disc, above a few centred lines: for empty, finished and failed states. */
export function Emblem({ icon, isSuccess, children }) {
  const { colors } = useTheme();
  const backgroundColor = isSuccess ? colors.secondaryContainer : colors.primaryContainer;
  const tone = isSuccess ? 'onSecondaryContainer' : 'onPrimaryContainer';
  return (
    <View style={styles.emblem}>
      <View style={[styles.disc, { backgroundColor }]}>
        <Glyph icon={icon} size={48} tone={tone} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { gap: space.sm, paddingVertical: space.sm },
  disc: {
    alignSelf: 'center',
    padding: space.lg,
    marginBottom: space.sm,
    borderRadius: radius.round,
  },
});
