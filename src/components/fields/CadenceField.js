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
const THUMB_RADIUS = 10;
const HALF_LABEL = 7;

const shareOfTrack = (minutes) => `${(minutes / (max - min)) * 100}%`;

// Laid out in flow, so that large text makes room for itself.
function Marks() {
  const tick = [styles.tick, { backgroundColor: useTheme().colors.outline }];
  return (
    <View aria-hidden style={styles.marks}>
      <Row gap={0}>
        <View style={{ width: shareOfTrack(labIdeal - min) }} />
        {[labIdeal, hourly].map((minutes) => (
          <View key={minutes} style={{ width: shareOfTrack(hourly - labIdeal) }}>
            <View style={tick} />
            <Hint variant="labelMedium" style={styles.label}>
              {minutes}
            </Hint>
          </View>
        ))}
      </Row>
      <View style={{ marginLeft: shareOfTrack(labIdeal - min) }}>
        <Hint variant="bodySmall" style={styles.caption}>
          {words.schedule.labIdeal}
        </Hint>
      </View>
    </View>
  );
}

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
    <View>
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
  slider: { height: TOUCH_TARGET },
  marks: { marginHorizontal: THUMB_RADIUS, marginTop: -12, pointerEvents: 'none' },
  tick: { width: 2, height: 6, marginLeft: -1, marginBottom: 2 },
  label: { marginLeft: -HALF_LABEL },
  caption: { marginLeft: -3 * HALF_LABEL },
});
