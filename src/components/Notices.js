import { useLegroom, useSelected } from '../contexts/LegroomContext';
import { words } from '../i18n/en';
import { Notice } from './ui/Notice';

/** What keeps reminders from firing on time, and the way to mend it. */
export function ReminderNotice() {
  const { actions, platform, refresh } = useLegroom();
  const { notifications, canAsk, exactAlarms } = useSelected(({ access }) => access);
  const isComplete = useSelected(({ plan }) => plan.complete);

  if (!notifications) {
    return (
      <Notice
        icon="bell-off-outline"
        text={words.notice.notificationsOff}
        action={canAsk ? words.notice.allowNotifications : words.common.openSettings}
        onPress={
          canAsk ? actions.askForNotifications : platform.permissions.openNotificationSettings
        }
      />
    );
  }
  if (!exactAlarms) return <ExactAlarmsNotice />;
  if (isComplete) return null;
  return (
    <Notice text={words.notice.schedulingFailed} action={words.common.tryAgain} onPress={refresh} />
  );
}

export function ExactAlarmsNotice() {
  const { permissions } = useLegroom().platform;
  const isAllowed = useSelected(({ access }) => access.exactAlarms);
  if (isAllowed) return null;
  return (
    <Notice
      icon="alarm"
      text={words.notice.inexactAlarms}
      action={words.notice.allowAlarms}
      onPress={permissions.openAlarmSettings}
    />
  );
}

export function UnreadableNotices() {
  const { actions } = useLegroom();
  const unreadable = useSelected((state) => state.unreadable);
  return Object.entries(unreadable).map(([record, fault]) => (
    <Notice
      key={record}
      text={words.notice.unreadable[fault](words.notice.records[record])}
      action={words.common.ok}
      onPress={() => actions.acknowledgeUnreadable(record)}
    />
  ));
}

export function LeavingNotice() {
  const isStuck = useSelected(
    ({ friends, friendsLink }) =>
      friends.status === 'leaving' && (friendsLink.problem !== null || !friendsLink.connected),
  );
  return isStuck && <Notice icon="timer-sand" text={words.notice.leaving} />;
}
