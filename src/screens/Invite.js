import { CodeEntry } from '../components/friends/CodeEntry';
import { OwnCode } from '../components/friends/OwnCode';
import { Page } from '../components/ui/Page';
import { words } from '../i18n/en';

export default function Invite({ navigation, route }) {
  return (
    <Page title={words.invite.title} onBack={navigation.goBack}>
      {route.params.mode === 'create' ? <OwnCode /> : <CodeEntry onDone={navigation.goBack} />}
    </Page>
  );
}
