import { useController } from 'react-hook-form';
import { ISO_WEEKDAYS } from '../../constants/settings';
import { useCalendar } from '../../hooks/useCalendar';
import { words } from '../../i18n/en';
import { ErrorText } from '../ui/Announced';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';

export function WeekdaysField({ control, name, label, offered = ISO_WEEKDAYS, onCommit }) {
  const { field, fieldState } = useController({ control, name });
  const weekdays = useCalendar().weekdays.filter((day) => offered.includes(day));

  function toggle(toggled) {
    field.onChange(ISO_WEEKDAYS.filter((day) => field.value.includes(day) !== (day === toggled)));
    onCommit();
  }

  return (
    <Card title={label}>
      <Row wrap role="group" aria-label={label}>
        {weekdays.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={words.calendar.shortWeekdays[day - 1]}
            aria-label={words.calendar.weekdays[day - 1]}
            isChosen={field.value.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </Row>
      <ErrorText>{fieldState.error?.message}</ErrorText>
    </Card>
  );
}
