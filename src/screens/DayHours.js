import { RangeEditor } from '../components/settings/RangeEditor';
import { useSelected } from '../contexts/LegroomContext';
import { words } from '../i18n/en';
import { dayHoursSchema } from '../rules/forms';

export default function DayHours({ route }) {
  const workDays = useSelected(({ settings }) => settings.workDays);
  return (
    <RangeEditor
      list="dayHours"
      schema={dayHoursSchema}
      title={words.ranges.dayHours}
      hint={words.ranges.dayHoursHint}
      offeredDays={[...workDays, ...route.params.range.weekdays]}
      {...route.params}
    />
  );
}
