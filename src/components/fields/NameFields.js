import { cleanName } from 'legroom-server/protocol';
import { useWatch } from 'react-hook-form';
import { useLegroom, useSelected } from '../../contexts/LegroomContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { words } from '../../i18n/en';
import { nameSchema } from '../../rules/forms';
import { Action } from '../ui/Action';
import { Hint } from '../ui/Copy';
import { ChoiceField } from './ChoiceField';
import { TextField } from './TextField';

/** The first name and the note's wording. Without its button, it saves on leaving the field. */
export function NameFields({ withButton }) {
  const { saveSettings } = useLegroom().actions;
  const savedName = useSelected(({ settings }) => settings.firstName ?? '');
  const pronoun = useSelected(({ settings }) => settings.pronoun);
  const { control, handleSubmit } = useSchemaForm(nameSchema, { values: { firstName: savedName } });
  const typed = useWatch({ control, name: 'firstName' });
  const save = handleSubmit((fields) => saveSettings(fields));

  return (
    <>
      <TextField
        control={control}
        name="firstName"
        label={words.friends.firstName}
        hint={words.friends.firstNameHint}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        onBlur={() => !withButton && typed !== savedName && save()}
      />
      <ChoiceField
        label={words.friends.noteWording}
        choices={words.friends.pronouns}
        value={pronoun}
        onChange={(choice) => saveSettings({ pronoun: choice })}
      />
      <Hint numberOfLines={4}>
        {words.friends.noteExample(cleanName(typed) || words.friends.yourName, pronoun)}
      </Hint>
      {withButton && <Action mode="filled" label={words.friends.saveName} onPress={save} />}
    </>
  );
}
