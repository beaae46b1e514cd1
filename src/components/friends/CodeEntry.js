import { useState } from 'react';
import { useLegroom } from '../../contexts/LegroomContext';
import { useFriendsProblem } from '../../hooks/useFriendsProblem';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { words } from '../../i18n/en';
import { codeSchema } from '../../rules/forms';
import { TextField } from '../fields/TextField';
import { Action } from '../ui/Action';
import { Announced } from '../ui/Announced';
import { Card } from '../ui/Card';
import { Emblem } from '../ui/Emblem';
import { Spinner } from '../ui/Spinner';
import { RefusalNotice } from './RefusalNotice';

export function CodeEntry({ onDone }) {
  const { friends } = useLegroom();
  const [friend, setFriend] = useState(null);
  const { control, formState, handleSubmit, setError } = useSchemaForm(codeSchema, {
    defaultValues: { code: '' },
  });
  const isOffline = useFriendsProblem() === 'offline';

  const redeem = handleSubmit(async ({ code }) => {
    const { result, refusal } = await friends.redeemInvite(code);
    if (result) setFriend(result);
    else setError('code', { type: refusal, message: words.refusal[refusal] });
  });

  if (friend) {
    return (
      <>
        <Emblem icon="check" isSuccess>
          <Announced variant="headlineSmall" centered>
            {words.invite.linked(friend.firstName)}
          </Announced>
        </Emblem>
        <Action mode="filled" label={words.common.done} onPress={onDone} />
      </>
    );
  }
  return (
    <>
      {isOffline && formState.errors.code?.type !== 'offline' && <RefusalNotice reason="offline" />}
      <Card title={words.invite.enterTitle}>
        <TextField
          control={control}
          name="code"
          label={words.invite.code}
          hint={words.invite.codeHint}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={redeem}
        />
      </Card>
      <Action
        mode="filled"
        label={words.invite.add}
        disabled={isOffline || formState.isSubmitting}
        onPress={redeem}
      />
      {formState.isSubmitting && <Spinner />}
    </>
  );
}
