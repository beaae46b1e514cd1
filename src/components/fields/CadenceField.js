import Slider from '@react-native-community/slider';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CADENCE } from '../../constants/settings';
import { TOUCH_TARGET } from '../../constants/theme';
import { words } from '../../i18n/en';
import { GlyphAction } from '../ui/Action';
import { ErrorText } from '../ui/Announced';
import { Copy, Hint } from '../ui/Copy';
import { flex, Row } from '../ui/Row';

const { min, max, step, labIdeal, hourly } = CADENCE;
const SWIPES = { increment: step, decrement: -step };
const THUMB = 20;

function Mark({ minutes, caption, style }) {
  return (
    <View style={[styles.mark, style]}>
      <View style={[styles.tick, { backgroundColor: useTheme().colors.outline }]} />
      <Hint variant="labelMedium">{minutes}</Hint>
      {caption && (
        <Hint variant="bodySmall" centered>
          {caption}
        </Hint>
      )}
    </View>
  );
}

// Each mark is centred in its share of the track (20–40, 40–80), so large text has room to wrap.
const Marks = () => (
  <View aria-hidden style={styles.marks}>
    <Mark minutes={labIdeal} caption={words.schedule.labIdeal} style={styles.firstShare} />
    <View style={styles.doubleShare}>
      <Mark minutes={hourly} style={{ marginRight: THUMB }} />
    </View>
    <View style={styles.doubleShare} />
  </View>
);

export function CadenceField({ control, onCommit }) {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name: 'cadenceMinutes' });
  const spoken = words.schedule.every(field.value);

  function choose(minutes) {
    field.onChange(Math.min(Math.max(minutes, min), max));
    onCommit();
  }

  const stepper = (by) => ({
    tone: 'onPrimaryContainer',
    style: { backgroundColor: colors.primaryContainer },
    disabled: field.value === (by < 0 ? min : max),
    onPress: () => choose(field.value + by),
  });

  return (
    <View style={styles.field}>
      <Row>
        <GlyphAction icon="minus" label={words.schedule.shorter} {...stepper(-step)} />
        <Copy variant="titleMedium" tone="primary" centered aria-live="polite" style={flex.fill}>
          {spoken}
        </Copy>
        <GlyphAction icon="plus" label={words.schedule.longer} {...stepper(step)} />
      </Row>

      {/* The slider by itself would be read out as a percentage. */}
      <View
        accessible
        role="slider"
        aria-label={words.schedule.cadence}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={field.value}
        aria-valuetext={spoken}
        accessibilityActions={Object.keys(SWIPES).map((name) => ({ name }))}
        onAccessibilityAction={({ nativeEvent }) =>
          choose(field.value + SWIPES[nativeEvent.actionName])
        }
      >
        <View aria-hidden>
          <Slider
            value={field.value}
            minimumValue={min}
            maximumValue={max}
            step={step}
            tapToSeek
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.primary}
            style={styles.slider}
            onValueChange={field.onChange}
            onSlidingComplete={choose}
          />
        </View>
      </View>
      <Marks />
      <ErrorText>{fieldState.error?.message}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { userSelect: 'none' },
  slider: { height: TOUCH_TARGET },
  marks: { flexDirection: 'row', marginTop: -12, pointerEvents: 'none' },
  firstShare: { flexGrow: 1, flexBasis: THUMB },
  doubleShare: { flex: 2 },
  mark: { alignItems: 'center' },
  tick: { width: 2, height: 6, marginBottom: 2 },
});
