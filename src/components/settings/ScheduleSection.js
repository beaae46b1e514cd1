import { useLegroom, useSelected } from '../../contexts/LegroomContext';
import { useCalendar } from '../../hooks/useCalendar';
import { useScheduleForm } from '../../hooks/useScheduleForm';
import { words } from '../../i18n/en';
import { longDate } from '../../i18n/formats';
import { ScheduleFields } from '../fields/ScheduleFields';

function describeReach({ reminders, setThrough }, time) {
  if (setThrough) return words.settings.setThrough(longDate(setThrough), time(setThrough));
  return reminders.some(({ repeats }) => repeats)
    ? words.settings.repeating
    : words.settings.noneSet;
}

/** Saves each valid change as it is made. */
export function ScheduleSection() {
  const { actions } = useLegroom();
  const { time } = useCalendar();
  const { control, handleSubmit } = useScheduleForm();
  const reach = useSelected(
    ({ plan, access }) => access.notifications && describeReach(plan, time),
  );

  return (
    <ScheduleFields
      control={control}
      whenInvalid={words.settings.notSaved}
      footnote={reach}
      onCommit={handleSubmit(actions.saveSettings)}
    />
  );
}
