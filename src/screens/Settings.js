import { LeavingNotice, ReminderNotice } from '../components/Notices';
import { FriendsCard } from '../components/settings/FriendsCard';
import { GeneralCard } from '../components/settings/GeneralCard';
import { GuideCard } from '../components/settings/GuideCard';
import { DayHoursCard, QuietTimesCard } from '../components/settings/RangeCards';
import { RemindersCard } from '../components/settings/RemindersCard';
import { ScheduleSection } from '../components/settings/ScheduleSection';
import { Page } from '../components/ui/Page';
import { words } from '../i18n/en';

export default function Settings() {
  return (
    <Page inTabs title={words.settings.title}>
      <ReminderNotice />
      <ScheduleSection />
      <DayHoursCard />
      <QuietTimesCard />
      <RemindersCard />
      <GuideCard />
      <FriendsCard />
      <LeavingNotice />
      <GeneralCard />
    </Page>
  );
}
