import { useEffect, useReducer } from 'react';

const showTime = (instant, style) =>
  new Date(instant).toLocaleString('en-GB', {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    ...style,
  });

function Clock({ phone }) {
  const [, tick] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setTimeout(tick, 60_000 - (phone.now() % 60_000));
    return () => clearTimeout(timer);
  });

  function submit(event) {
    event.preventDefault();
    phone[event.nativeEvent.submitter.value](event.target.elements.time.value);
  }

  return (
    <form onSubmit={submit}>
      <h2>{showTime(phone.now(), { year: 'numeric' })}</h2>
      <input name="time" type="datetime-local" aria-label="Local time" required />
      <button value="advanceTo">Advance to</button>
      <button value="setClock">Set clock</button>
    </form>
  );
}

function Jump({ phone, kind, children }) {
  const next = phone.pending().find((request) => request.kind === kind);
  return (
    <button disabled={!next} onClick={() => phone.advanceTo(next.fireAt)}>
      {children}
    </button>
  );
}

function Toggle({ isOn, onChange, children }) {
  return (
    <label>
      <input type="checkbox" checked={isOn} onChange={({ target }) => onChange(target.checked)} />
      {children}
    </label>
  );
}

export default function Panel({ name, phone, isLocked, isAppOpen }) {
  const { state } = phone;
  const pending = phone.pending();
  const setting = (field, on = true, off = false) => ({
    isOn: state[field] !== off,
    onChange: (isOn) => phone.configure({ [field]: isOn ? on : off }),
  });
  const otherPhone = new URLSearchParams(location.search);
  otherPhone.set('phone', name === 'b' ? 'a' : 'b');

  return (
    <aside className="panel" aria-label="Simulated phone">
      <Clock phone={phone} />
      <div>
        <Jump phone={phone} kind="reminder">
          Jump to next reminder
        </Jump>
        <Jump phone={phone} kind="chime">
          Jump to the chime
        </Jump>
      </div>
      <div>
        <button onClick={isLocked ? phone.unlock : phone.lock}>
          {isLocked ? 'Unlock' : 'Lock'}
        </button>
        <button onClick={isAppOpen ? phone.kill : phone.launch}>
          {isAppOpen ? 'Kill' : 'Launch'}
        </button>
        <button onClick={phone.backgroundRefresh}>Background refresh</button>
      </div>
      <div className="toggles">
        <Toggle isOn={!state.isOnline} onChange={(isOn) => phone.setOnline(!isOn)}>
          Airplane mode
        </Toggle>
        <Toggle {...setting('permission', 'granted', 'denied')}>Notifications allowed</Toggle>
        <Toggle {...setting('uses24Hours')}>24-hour clock</Toggle>
        <Toggle {...setting('exactAlarms')}>Exact alarms allowed</Toggle>
        <Toggle {...setting('firstWeekday', 7, 1)}>Sunday first</Toggle>
      </div>
      <a href={`?${otherPhone}`} target="_blank" rel="noreferrer">
        Open a second phone
      </a>
      <h3>Pending ({pending.length})</h3>
      <ol tabIndex={0}>
        {pending.map(({ id, kind, fireAt, repeats, interruptionLevel }) => (
          <li key={id}>
            {showTime(fireAt)} · {kind}
            {repeats && ' · weekly'}
            {interruptionLevel === 'timeSensitive' && ' · time-sensitive'}
          </li>
        ))}
      </ol>
    </aside>
  );
}
