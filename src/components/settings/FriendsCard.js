import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLegroom, useSelected } from '../../contexts/LegroomContext';
import { words } from '../../i18n/en';
import { NameFields } from '../fields/NameFields';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/ListRow';
import { Prompt } from '../ui/Prompt';

export function FriendsCard() {
  const { friends } = useLegroom();
  const navigation = useNavigation();
  const status = useSelected((state) => state.friends.status);
  const [isConfirming, setConfirming] = useState(false);

  return (
    <Card title={words.friends.title}>
      <NameFields />
      <SwitchRow
        icon="account-multiple-outline"
        title={words.friends.title}
        value={words.settings.friendsHint[status]}
        isOn={status === 'on'}
        onChange={(isOn) => (isOn ? navigation.navigate('Friends') : setConfirming(true))}
      />
      {isConfirming && (
        <Prompt
          title={words.settings.friendsOffTitle}
          body={words.settings.friendsOffBody}
          confirm={words.settings.friendsOffConfirm}
          destructive
          onConfirm={friends.turnOff}
          onClose={() => setConfirming(false)}
        />
      )}
    </Card>
  );
}
