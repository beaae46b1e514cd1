import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet } from 'react-native';
import { GO_GRADIENT, radius, shadow, space } from '../../constants/theme';
import { Copy } from '../ui/Copy';
import { Glyph } from '../ui/Glyph';
import { DIAGONAL } from '../ui/Page';

const SIZE = 184;

export function GoButton({ label, onPress }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      onPress={onPress}
    >
      <LinearGradient colors={GO_GRADIENT.colors} style={styles.face} {...DIAGONAL}>
        <Glyph icon="walk" size={48} color={GO_GRADIENT.onColors} />
        <Copy variant="titleMedium" centered style={styles.label}>
          {label}
        </Copy>
      </LinearGradient>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    marginVertical: space.sm,
    borderRadius: radius.round,
    boxShadow: shadow.raised,
  },
  pressed: { opacity: 0.9, transform: [{ scale: 0.96 }] },
  face: {
    width: SIZE,
    minHeight: SIZE,
    padding: space.md,
    paddingBottom: space.xl,
    gap: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
  },
  label: { color: GO_GRADIENT.onColors },
});
