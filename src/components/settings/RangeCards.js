import { useNavigation } from '@react-navigation/native';
import { MAX_QUIET_TIMES } from '../../constants/settings';
import { useSelected } from '../../contexts/LegroomContext';
import { useCalendar } from '../../hooks/useCalendar';
import { words } from '../../i18n/en';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Copy';
import { Glyph } from '../ui/Glyph';
import { ListRow } from '../ui/ListRow';

const LUNCH = { label: words.ranges.lunch, startTime: '12:00', endTime: '13:00' };
const AFTERNOON = { label: '', startTime: '15:00', endTime: '16:00' };

function SavedRanges({ ranges, icon, route }) {
  const navigation = useNavigation();
  const calendar = useCalendar();
  const dayNames = ({ weekdays }) =>
    calendar.weekdays
      .filter((day) => weekdays.includes(day))
      .map((day) => words.calendar.shortWeekdays[day - 1]);

  return ranges.map((range, index) => (
    <ListRow
      key={index}
      icon={icon}
      title={words.ranges.named(range.label, calendar.range(range))}
      value={words.common.list(dayNames(range))}
      onPress={() => navigation.navigate(route, { index, range })}
    />
  ));
}

function Offer({ route, range, ...props }) {
  const navigation = useNavigation();
  return (
    <ListRow
      tone="primary"
      trailing={<Glyph icon="plus" tone="primary" />}
      onPress={() => navigation.navigate(route, { range })}
      {...props}
    />
  );
}

export function QuietTimesCard() {
  const { quietTimes, workDays: weekdays } = useSelected(({ settings }) => settings);
  const calendar = useCalendar();

  return (
    <Card title={words.ranges.quietTimes}>
      <SavedRanges ranges={quietTimes} icon="bell-sleep-outline" route="QuietTime" />
      {quietTimes.length === 0 && (
        <Offer
          icon="silverware-fork-knife"
          title={words.ranges.named(LUNCH.label, calendar.range(LUNCH))}
          route="QuietTime"
          range={{ ...LUNCH, weekdays }}
        />
      )}
      {quietTimes.length < MAX_QUIET_TIMES ? (
        <Offer
          icon="bell-sleep-outline"
          title={words.ranges.addQuietTime}
          route="QuietTime"
          range={{ ...AFTERNOON, weekdays }}
        />
      ) : (
        <Hint>{words.ranges.quietTimesFull}</Hint>
      )}
    </Card>
  );
}

export function DayHoursCard() {
  const { dayHours, workDays, startTime, endTime } = useSelected(({ settings }) => settings);
  const free = workDays.filter((day) => !dayHours.some(({ weekdays }) => weekdays.includes(day)));

  return (
    <Card title={words.ranges.dayHours}>
      <SavedRanges ranges={dayHours} icon="calendar-clock-outline" route="DayHours" />
      {free.length > 0 && (
        <Offer
          icon="calendar-clock-outline"
          title={words.ranges.addDayHours}
          route="DayHours"
          range={{ startTime, endTime, weekdays: free.slice(-1) }}
        />
      )}
    </Card>
  );
}
