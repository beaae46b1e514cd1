import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLegroom } from '../../contexts/LegroomContext';
import { words } from '../../i18n/en';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Prompt } from '../ui/Prompt';
import { SettingChoice } from './SettingControls';

export function GeneralCard() {
  const { actions } = useLegroom();
  const navigation = useNavigation();
  const [isConfirming, setConfirming] = useState(false);

  return (
    <Card title={words.settings.general}>
      <SettingChoice
        name="appearance"
        label={words.settings.appearance}
        choices={words.settings.appearances}
      />
      <ListRow
        icon="book-open-outline"
        title={words.settings.why}
        value={words.settings.whyHint}
        onPress={() => navigation.navigate('Why')}
      />
      <ListRow
        icon="delete-outline"
        tone="error"
        title={words.settings.erase}
        trailing={null}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <Prompt
          title={words.settings.eraseTitle}
          body={words.settings.eraseBody}
          confirm={words.settings.eraseConfirm}
          destructive
          onConfirm={actions.eraseEverything}
          onClose={() => setConfirming(false)}
        />
      )}
    </Card>
  );
}
