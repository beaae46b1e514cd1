import { words } from '../../i18n/en';
import { Card } from '../ui/Card';
import { SettingChoice, SettingSwitch } from './SettingControls';

export function GuideCard() {
  return (
    <Card title={words.break.guided}>
      <SettingChoice
        name="posture"
        label={words.settings.routine}
        choices={words.settings.postures}
      />
      <SettingSwitch
        name="guidedMusic"
        icon="music"
        title={words.break.music}
        value={words.settings.musicHint}
      />
    </Card>
  );
}
