import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { radius, space } from '../../constants/theme';
import { useCalendar } from '../../hooks/useCalendar';
import { words } from '../../i18n/en';
import { atMinute, minuteOfDay, toClockTime, toMinute } from '../../rules/wallClock';
import { ErrorText } from '../ui/Announced';
import { Copy, Hint } from '../ui/Copy';
import { Glyph } from '../ui/Glyph';
import { Row } from '../ui/Row';
import { PickerPrompt } from './PickerPrompt';

// Pickers deal in dates. No clocks change on this one, so it has every time of day.
const PLAIN_DAY = new Date(2024, 0, 10);

function TimeField({ label, field, hasError, onCommit }) {
  const { colors } = useTheme();
  const [isPicking, setPicking] = useState(false);
  const shown = useCalendar().clockTime(field.value);
  const look = {
    backgroundColor: colors.surface,
    borderColor: hasError ? colors.error : colors.outline,
  };

  function pick(date) {
    field.onChange(toClockTime(minuteOfDay(date)));
    onCommit();
  }

  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={words.common.list([label, shown])}
        borderless
        style={[styles.field, look]}
        onPress={() => setPicking(true)}
      >
        <View style={styles.content}>
          <Hint variant="bodySmall">{label}</Hint>
          <Row>
            <Glyph icon="clock-outline" size={20} />
            <Copy>{shown}</Copy>
          </Row>
        </View>
      </TouchableRipple>
      {isPicking && (
        <PickerPrompt
          label={label}
          mode="time"
          initial={new Date(atMinute(PLAIN_DAY, toMinute(field.value)))}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

/** A form's `startTime` and `endTime`. */
export function TimeRangeField({ control, onCommit }) {
  const start = useController({ control, name: 'startTime' });
  const end = useController({ control, name: 'endTime' });
  const error = end.fieldState.error?.message;

  return (
    <>
      <Row wrap>
        <TimeField label={words.schedule.startTime} field={start.field} onCommit={onCommit} />
        <TimeField
          label={words.schedule.endTime}
          field={end.field}
          hasError={Boolean(error)}
          onCommit={onCommit}
        />
      </Row>
      <ErrorText>{error}</ErrorText>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, minWidth: '45%', borderWidth: 1, borderRadius: radius.field },
  content: { paddingHorizontal: 12, paddingVertical: space.sm, gap: space.xs },
});
