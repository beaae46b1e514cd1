import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useLegroom, useSelected } from '../../contexts/LegroomContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { words } from '../../i18n/en';
import { silenceProblem } from '../../rules/forms';
import { TextField } from '../fields/TextField';
import { TimeRangeField } from '../fields/TimeRangeField';
import { WeekdaysField } from '../fields/WeekdaysField';
import { Action } from '../ui/Action';
import { ErrorText } from '../ui/Announced';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Copy';
import { Page } from '../ui/Page';
import { Prompt } from '../ui/Prompt';

function DiscardGuard({ hasChanges }) {
  const navigation = useNavigation();
  const [exit, setExit] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setExit(data.action));

  if (!exit) return null;
  return (
    <Prompt
      title={words.ranges.discardTitle}
      body={words.ranges.discardBody}
      confirm={words.ranges.discard}
      destructive
      onConfirm={() => navigation.dispatch(exit)}
      onClose={() => setExit(null)}
    />
  );
}

/** Edits the range at `index` of a list in the settings or, with no index, adds one. */
export function RangeEditor({ list, index, range, schema, title, hint, offeredDays }) {
  const navigation = useNavigation();
  const { saveSettings } = useLegroom().actions;
  const settings = useSelected((state) => state.settings);
  const without = { ...settings, [list]: settings[list].filter((_, at) => at !== index) };
  const { control, formState, trigger, handleSubmit } = useSchemaForm(schema, {
    defaultValues: range,
    context: without,
  });
  const [stage, setStage] = useState('editing');
  const [removalProblem, setRemovalProblem] = useState(null);
  const isNew = index === undefined;

  useEffect(() => {
    if (stage === 'saved') navigation.goBack();
  }, [stage, navigation]);

  async function store(ranges) {
    setStage('saving');
    setStage((await saveSettings({ [list]: ranges })) ? 'saved' : 'editing');
  }

  const save = handleSubmit((edited) =>
    store(isNew ? [...settings[list], edited] : settings[list].with(index, edited)),
  );

  function remove() {
    // Without its own hours, a day may be left with only quiet ones.
    const problem = silenceProblem(without);
    if (problem) setRemovalProblem(problem);
    else store(without[list]);
  }

  const fields = { control, onCommit: () => trigger() };
  const disabled = stage !== 'editing';
  return (
    <Page title={title} onBack={navigation.goBack}>
      <Card>
        {'label' in range && (
          <TextField control={control} name="label" label={words.ranges.label} />
        )}
        <TimeRangeField {...fields} />
        <Hint>{hint}</Hint>
      </Card>
      <WeekdaysField name="weekdays" label={words.ranges.days} offered={offeredDays} {...fields} />
      <Action mode="filled" label={words.common.save} disabled={disabled} onPress={save} />
      {!isNew && (
        <Action tone="error" label={words.common.remove} disabled={disabled} onPress={remove} />
      )}
      <ErrorText>{removalProblem}</ErrorText>
      <DiscardGuard hasChanges={formState.isDirty && stage === 'editing'} />
    </Page>
  );
}
