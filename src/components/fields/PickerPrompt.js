import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useLegroom } from '../../contexts/LegroomContext';
import { useCalendar } from '../../hooks/useCalendar';
import { words } from '../../i18n/en';
import { Prompt } from '../ui/Prompt';

/** The phone's own picker, in "time" or "date" mode. Mount it to show it. */
export function PickerPrompt({ label, mode, initial, earliest, onPick, onClose }) {
  const { Control, isDialog } = useLegroom().platform.picker;
  const [value, setValue] = useState(initial);
  const shared = { label, mode, value, earliest, calendar: useCalendar(), isDark: useTheme().dark };

  // Android's dialog jumps back to `value` whenever it is handed new handlers.
  const [dialogHandlers] = useState({
    onDismiss: onClose,
    onChange(date) {
      onClose();
      onPick(date);
    },
  });

  if (isDialog) return <Control {...shared} {...dialogHandlers} />;
  return (
    <Prompt
      title={label}
      confirm={words.common.done}
      onConfirm={() => onPick(value)}
      onClose={onClose}
    >
      <Control {...shared} onChange={setValue} />
    </Prompt>
  );
}
