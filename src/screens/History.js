import { addDays } from 'date-fns/addDays';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Tiles } from '../components/history/Tiles';
import { WeekBars } from '../components/history/WeekBars';
import { WeekPager } from '../components/history/WeekPager';
import { UnreadableNotices } from '../components/Notices';
import { Card } from '../components/ui/Card';
import { Copy } from '../components/ui/Copy';
import { Notice } from '../components/ui/Notice';
import { Page } from '../components/ui/Page';
import { Spinner } from '../components/ui/Spinner';
import { BREAK_MINUTES } from '../constants/timing';
import { useLegroom, useSelected } from '../contexts/LegroomContext';
import { useCalendar } from '../hooks/useCalendar';
import { useNow } from '../hooks/useNow';
import { words } from '../i18n/en';
import { allCounts, weekOf } from '../rules/history';
import { nextMidnight } from '../rules/homeState';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function Weeks() {
  const history = useSelected((state) => state.history);
  const recent = useSelected(({ activity }) => activity.breaks);
  const counts = useMemo(() => allCounts(history, recent), [history, recent]);
  const [weeksAgo, setWeeksAgo] = useState(0);
  const now = useNow(nextMidnight);
  const week = weekOf(addDays(now, -7 * weeksAgo), useCalendar().firstWeekday, counts);
  const total = sum(Object.values(counts));

  return (
    <>
      <WeekPager
        week={week}
        weeksAgo={weeksAgo}
        hasEarlier={Object.keys(counts).some((date) => date < week[0].date)}
        onChange={setWeeksAgo}
      />
      <Tiles breaks={sum(week.map(({ count }) => count))} />
      <WeekBars week={week} />
      <Card title={words.history.allTime}>
        <Copy tone="onSurfaceVariant">
          {total > 0 ? words.history.total(total, total * BREAK_MINUTES) : words.history.empty}
        </Copy>
      </Card>
    </>
  );
}

export default function History({ navigation }) {
  const { openHistory } = useLegroom();
  const [status, setStatus] = useState('loading');
  const open = useCallback(() => {
    openHistory().then(
      () => setStatus('open'),
      () => setStatus('failed'),
    );
  }, [openHistory]);
  useEffect(open, [open]);

  return (
    <Page title={words.history.title} onBack={navigation.goBack}>
      <UnreadableNotices />
      {status === 'loading' && <Spinner />}
      {status === 'open' && <Weeks />}
      {status === 'failed' && (
        <Notice text={words.history.unavailable} action={words.common.tryAgain} onPress={open} />
      )}
    </Page>
  );
}
