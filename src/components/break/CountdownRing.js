import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Circle, Svg } from 'react-native-svg';
import { BREAK_LENGTH, SECOND } from '../../constants/timing';
import { words } from '../../i18n/en';
import { countdown } from '../../i18n/formats';
import { Copy } from '../ui/Copy';

const SIZE = 248;
const STROKE = 12;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

export function CountdownRing({ left }) {
  const { colors } = useTheme();
  const seconds = Math.ceil(left / SECOND);

  return (
    // Labelled in whole minutes, or a screen reader resting here would speak every second.
    <View
      accessible
      role="timer"
      aria-label={words.break.timeLeft(Math.ceil(seconds / 60))}
      style={styles.ring}
    >
      <View aria-hidden style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.outlineVariant} />
          <Circle
            {...CIRCLE}
            stroke={colors.secondary}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            strokeDashoffset={CIRCUMFERENCE * (1 - left / BREAK_LENGTH)}
          />
        </Svg>
      </View>
      <Copy variant="displayLarge" maxFontSizeMultiplier={2} aria-hidden style={styles.digits}>
        {countdown(seconds)}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  digits: { fontVariant: ['tabular-nums'] },
});
