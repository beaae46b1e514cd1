import { lightFormat } from 'date-fns/lightFormat';

const PATTERNS = { time: 'HH:mm', date: 'yyyy-MM-dd' };

function Control({ label, mode, value, earliest, onChange }) {
  function report({ target }) {
    if (!target.validity.valid) return;
    const parts = { date: lightFormat(value, PATTERNS.date), time: '00:00', [mode]: target.value };
    onChange(new Date(`${parts.date}T${parts.time}`));
  }

  return (
    <input
      className="picker"
      type={mode}
      aria-label={label}
      required
      autoFocus
      defaultValue={lightFormat(value, PATTERNS[mode])}
      min={earliest && lightFormat(earliest, PATTERNS[mode])}
      onChange={report}
    />
  );
}

export const picker = { isDialog: false, Control };
