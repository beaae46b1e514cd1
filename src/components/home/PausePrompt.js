import { useState } from 'react';
import { View } from 'react-native';
import { useLegroom } from '../../contexts/LegroomContext';
import { words } from '../../i18n/en';
import { nextMidnight } from '../../rules/homeState';
import { atStartOf, inOneHour } from '../../rules/pause';
import { PickerPrompt } from '../fields/PickerPrompt';
import { ListRow } from '../ui/ListRow';
import { Prompt } from '../ui/Prompt';

export function PausePrompt({ onClose }) {
  const { actions, platform } = useLegroom();
  const [isPickingDate, setPickingDate] = useState(false);
  const tomorrow = () => new Date(nextMidnight(platform.clock.now()));

  const pausing = (until) => ({
    trailing: null,
    onPress() {
      onClose();
      actions.pause(until());
    },
  });

  if (isPickingDate) {
    return (
      <PickerPrompt
        label={words.pause.backOn}
        mode="date"
        initial={tomorrow()}
        earliest={tomorrow()}
        onPick={(day) => actions.pause(atStartOf(day))}
        onClose={onClose}
      />
    );
  }
  return (
    <Prompt title={words.pause.title} body={words.pause.note} onClose={onClose}>
      <View>
        <ListRow
          icon="timer-sand"
          title={words.pause.oneHour}
          {...pausing(() => inOneHour(platform.clock.now()))}
        />
        <ListRow
          icon="weather-night"
          title={words.pause.restOfToday}
          {...pausing(() => atStartOf(tomorrow()))}
        />
        <ListRow
          icon="calendar-outline"
          title={words.pause.untilDate}
          onPress={() => setPickingDate(true)}
        />
        <ListRow icon="pause" title={words.pause.untilResumed} {...pausing(() => null)} />
      </View>
    </Prompt>
  );
}
