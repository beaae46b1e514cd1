import { useFormState, useWatch } from 'react-hook-form';
import { useSelected } from '../../contexts/LegroomContext';
import { useCalendar } from '../../hooks/useCalendar';
import { words } from '../../i18n/en';
import { toClockTime } from '../../rules/wallClock';
import { reminderMinutes, remindersPerWeek } from '../../rules/workingWeek';
import { Card } from '../ui/Card';
import { Copy } from '../ui/Copy';
import { Notice } from '../ui/Notice';
import { CadenceField } from './CadenceField';
import { TimeRangeField } from './TimeRangeField';
import { WeekdaysField } from './WeekdaysField';

function Preview({ control, whenInvalid, footnote }) {
  const { clockTime } = useCalendar();
  const schedule = useWatch({ control });
  const { errors } = useFormState({ control });
  const settings = useSelected((state) => state.settings);
  const areDaysAlike = settings.quietTimes.length + settings.dayHours.length === 0;
  const times = reminderMinutes(schedule, schedule.cadenceMinutes).map(toClockTime).map(clockTime);

  if (times.length === 0 || Object.keys(errors).length > 0) return <Notice text={whenInvalid} />;
  return (
    <Card tone="primaryContainer">
      <Copy variant="titleMedium" tone="onPrimaryContainer" centered>
        {areDaysAlike
          ? words.schedule.preview(times.length, times[0], times.at(-1))
          : words.schedule.perWeek(remindersPerWeek({ ...settings, ...schedule }))}
      </Copy>
      {footnote && (
        <Copy variant="bodyMedium" tone="onPrimaryContainer" centered>
          {footnote}
        </Copy>
      )}
    </Card>
  );
}

/** Hours, days and cadence, for Onboarding and Settings. `onCommit` follows each finished edit. */
export function ScheduleFields({ control, onCommit, whenInvalid, footnote }) {
  const shared = { control, onCommit };
  return (
    <>
      <Card title={words.schedule.hours}>
        <TimeRangeField {...shared} />
      </Card>
      <WeekdaysField name="workDays" label={words.schedule.workDays} {...shared} />
      <Card title={words.schedule.cadence}>
        <CadenceField {...shared} />
      </Card>
      <Preview control={control} whenInvalid={whenInvalid} footnote={footnote} />
    </>
  );
}
