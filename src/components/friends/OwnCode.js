import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useLegroom } from '../../contexts/LegroomContext';
import { useCalendar } from '../../hooks/useCalendar';
import { words } from '../../i18n/en';
import { longDate } from '../../i18n/formats';
import { Action } from '../ui/Action';
import { Card } from '../ui/Card';
import { Copy, Heading, Hint } from '../ui/Copy';
import { Spinner } from '../ui/Spinner';
import { RefusalNotice } from './RefusalNotice';

// The largest scale at which six characters fit on one line of a 320-point screen.
const MAX_CODE_FONT_SCALE = 1.35;

export function OwnCode() {
  const { friends, platform } = useLegroom();
  const { time } = useCalendar();
  const [reply, setReply] = useState(null);

  useEffect(() => {
    if (!reply) friends.createInvite().then(setReply);
  }, [friends, reply]);

  if (!reply) return <Spinner />;
  if (reply.refusal) return <RefusalNotice reason={reply.refusal} onRetry={() => setReply(null)} />;

  const { code } = reply.result;
  const expiresAt = Date.parse(reply.result.expiresAt);
  return (
    <>
      <Card raised style={styles.card}>
        <Heading centered>{words.invite.yourCode}</Heading>
        <Copy
          variant="displaySmall"
          tone="primary"
          centered
          selectable
          maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
          role="img"
          aria-label={words.invite.spelled(code)}
          style={styles.code}
        >
          {code}
        </Copy>
        <Hint centered>{words.invite.expires(longDate(expiresAt), time(expiresAt))}</Hint>
      </Card>
      <Action
        mode="filled"
        icon="share-variant"
        label={words.invite.share}
        onPress={() => platform.share(words.invite.message(code))}
      />
      <Hint centered>{words.invite.howTo}</Hint>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xl },
  code: { letterSpacing: 4 },
});
