import { useLegroom, useSelected } from '../../contexts/LegroomContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { words } from '../../i18n/en';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SettingSwitch } from './SettingControls';

function TestRow() {
  const { actions } = useLegroom();
  const dueAt = useSelected((state) => state.testReminderAt);
  const canFire = useSelected(({ access }) => access.notifications);
  const isOnItsWay = useNow((now) => dueAt > now && dueAt) < dueAt;
  const outcome = canFire ? words.settings.testSent : words.notice.notificationsOff;
  useAnnouncement(isOnItsWay && outcome);

  return (
    <ListRow
      icon="bell-ring-outline"
      title={words.settings.test}
      value={isOnItsWay ? outcome : words.settings.testHint}
      trailing={null}
      onPress={actions.sendTestReminder}
    />
  );
}

export function RemindersCard() {
  const { notifications, permissions } = useLegroom().platform;
  return (
    <Card title={words.settings.reminders}>
      <SettingSwitch
        name="skipAfterBreak"
        icon="debug-step-over"
        title={words.settings.skip}
        value={words.settings.skipHint}
      />
      {notifications.hasTimeSensitive ? (
        <SettingSwitch
          name="timeSensitive"
          icon="clock-alert-outline"
          title={words.settings.timeSensitive}
          value={words.settings.timeSensitiveHint}
        />
      ) : (
        <ListRow
          icon="clock-alert-outline"
          title={words.settings.doNotDisturb}
          value={words.settings.doNotDisturbHint}
          onPress={permissions.openNotificationSettings}
        />
      )}
      <TestRow />
    </Card>
  );
}
