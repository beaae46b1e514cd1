import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { space } from '../../constants/theme';
import { useLegroom } from '../../contexts/LegroomContext';
import { useNow } from '../../hooks/useNow';
import { words } from '../../i18n/en';
import { nextMidnight } from '../../rules/homeState';
import { dateKey } from '../../rules/wallClock';
import { ErrorText } from '../ui/Announced';
import { Card } from '../ui/Card';
import { Prompt } from '../ui/Prompt';
import { FriendRow } from './FriendRow';

export function FriendList({ list, disabled }) {
  const { friends } = useLegroom();
  const today = dateKey(useNow(nextMidnight));
  const [removing, setRemoving] = useState(null);
  const [failure, setFailure] = useState(null);

  async function remove({ friendUserId, firstName }) {
    const { refusal } = await friends.removeFriend(friendUserId);
    setFailure(refusal && words.friends.notRemoved(firstName, words.refusal[refusal]));
  }

  return (
    <Card title={words.friends.yourFriends}>
      <GestureHandlerRootView style={{ gap: space.xs }}>
        {list.map((friend) => (
          <FriendRow
            key={friend.friendUserId}
            name={friend.firstName}
            tookBreak={friend.lastBreakDate === today}
            disabled={disabled}
            onRemove={() => setRemoving(friend)}
          />
        ))}
      </GestureHandlerRootView>
      <ErrorText>{failure}</ErrorText>
      {removing && (
        <Prompt
          title={words.friends.removeTitle(removing.firstName)}
          body={words.friends.removeBody}
          confirm={words.common.remove}
          destructive
          onConfirm={() => remove(removing)}
          onClose={() => setRemoving(null)}
        />
      )}
    </Card>
  );
}
