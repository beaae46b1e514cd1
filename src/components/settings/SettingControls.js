import { useLegroom, useSelected } from '../../contexts/LegroomContext';
import { ChoiceField } from '../fields/ChoiceField';
import { SwitchRow } from '../ui/ListRow';

function useSetting(name) {
  const { saveSettings } = useLegroom().actions;
  return [
    useSelected(({ settings }) => settings[name]),
    (value) => saveSettings({ [name]: value }),
  ];
}

export function SettingSwitch({ name, ...props }) {
  const [isOn, save] = useSetting(name);
  return <SwitchRow isOn={isOn} onChange={save} {...props} />;
}

export function SettingChoice({ name, ...props }) {
  const [value, save] = useSetting(name);
  return <ChoiceField value={value} onChange={save} {...props} />;
}
