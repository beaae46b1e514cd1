import { useEffect, useState } from 'react';
import { longDate, timeFormats } from '../../src/i18n/formats';

const BANNER_MS = 6000;

function playSound(kind) {
  if (kind === 'friend') return;
  const sound = new Audio(require('../../assets/sounds/chime.wav'));
  // The chime, pitched up, stands in for the system's own sound.
  if (kind === 'reminder') Object.assign(sound, { playbackRate: 1.8, preservesPitch: false });
  // Browsers stay silent until the page has been clicked.
  sound.play().catch(() => {});
}

function Notification({ phone, delivery: { id, title, body } }) {
  return (
    <button className="notification" onClick={() => phone.tap(id)}>
      <small>Legroom</small>
      <span>{`${title} · ${body}`}</span>
    </button>
  );
}

/** Sounds each new delivery, and shows it for a few seconds. */
export function Banner({ phone, isLocked }) {
  const latest = phone.state.delivered.at(-1);
  const [expired, setExpired] = useState(latest);

  useEffect(() => {
    if (latest === expired) return;
    playSound(latest.kind);
    const timer = setTimeout(setExpired, BANNER_MS, latest);
    return () => clearTimeout(timer);
  }, [latest, expired]);

  if (isLocked || latest === expired || !phone.state.shown.includes(latest)) return null;
  return (
    <aside className="banner" aria-label="Notification">
      <Notification phone={phone} delivery={latest} />
    </aside>
  );
}

/** The lock screen, or the home screen while the app is closed. */
export function CoverScreen({ phone, isLocked }) {
  return (
    <section className="cover" aria-label={isLocked ? 'Lock screen' : 'Home screen'}>
      <p>{longDate(phone.now())}</p>
      <time>{timeFormats(phone.state.uses24Hours).time(phone.now())}</time>
      <div className="tray">
        {phone.state.shown.toReversed().map((delivery) => (
          <Notification key={delivery.id} phone={phone} delivery={delivery} />
        ))}
      </div>
      <button onClick={isLocked ? phone.unlock : phone.launch}>
        {isLocked ? 'Tap to unlock' : 'Open Legroom'}
      </button>
    </section>
  );
}

const PAGES = {
  notifications: { title: 'System settings: Notifications', grant: { permission: 'granted' } },
  alarms: { title: 'System settings: Alarms & reminders', grant: { exactAlarms: true } },
  share: { title: 'Share sheet' },
};

export function SystemPage({ phone }) {
  const { name, message } = phone.state.systemPage;
  const { title, grant } = PAGES[name];
  const close = (fields) => phone.configure({ ...fields, systemPage: null });

  return (
    <section className="cover" aria-label={title}>
      <h2>{title}</h2>
      {message && <p>{message}</p>}
      {message && <button onClick={() => navigator.clipboard.writeText(message)}>Copy</button>}
      {grant && <button onClick={() => close(grant)}>Allow</button>}
      <button onClick={() => close()}>Close</button>
    </section>
  );
}
