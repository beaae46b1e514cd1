import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { NameFields } from '../components/fields/NameFields';
import { FriendList } from '../components/friends/FriendList';
import { LeavingNotice } from '../components/Notices';
import { Action } from '../components/ui/Action';
import { Card } from '../components/ui/Card';
import { Heading, Hint } from '../components/ui/Copy';
import { Emblem } from '../components/ui/Emblem';
import { Page } from '../components/ui/Page';
import { Row } from '../components/ui/Row';
import { Spinner } from '../components/ui/Spinner';
import { RefusalNotice } from '../components/friends/RefusalNotice';
import { useLegroom, useSelected } from '../contexts/LegroomContext';
import { useFriendsProblem } from '../hooks/useFriendsProblem';
import { words } from '../i18n/en';

const Nobody = ({ children }) => (
  <Emblem icon="account-multiple-outline">
    <Heading centered>{children}</Heading>
  </Emblem>
);

function People({ isOffline }) {
  const { status, list } = useSelected(({ friends }) => friends);
  const isSynced = useSelected(({ friendsLink }) => friendsLink.synced);

  if (list.length > 0) return <FriendList list={list} disabled={isOffline} />;
  return status === 'on' && !isSynced ? <Spinner /> : <Nobody>{words.friends.empty}</Nobody>;
}

function FriendsContent({ navigation }) {
  const { friends } = useLegroom();
  const hasName = useSelected(({ settings }) => settings.firstName !== null);
  const problem = useFriendsProblem();
  const isOffline = problem === 'offline';

  useFocusEffect(
    useCallback(() => {
      friends.exchange();
    }, [friends]),
  );

  const invite = (mode) => ({
    disabled: isOffline || !hasName,
    style: { flexGrow: 1 },
    onPress: () => navigation.navigate('Invite', { mode }),
  });

  return (
    <>
      <RefusalNotice reason={problem} />
      <LeavingNotice />
      <People isOffline={isOffline} />
      {!hasName && (
        <Card title={words.friends.nameNeeded}>
          <NameFields withButton />
        </Card>
      )}
      <Row wrap>
        <Action mode="filled" icon="plus" label={words.friends.createCode} {...invite('create')} />
        <Action icon="keyboard-outline" label={words.friends.enterCode} {...invite('enter')} />
      </Row>
      <Hint>{words.friends.shared}</Hint>
    </>
  );
}

export default function Friends({ navigation }) {
  const { backend } = useLegroom().platform;
  return (
    <Page inTabs title={words.friends.title}>
      {backend ? (
        <FriendsContent navigation={navigation} />
      ) : (
        <Nobody>{words.friends.notInBuild}</Nobody>
      )}
    </Page>
  );
}
