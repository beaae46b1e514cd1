import { View } from 'react-native';
import { space } from '../../constants/theme';
import { Chip } from '../ui/Chip';
import { Hint } from '../ui/Copy';
import { Row } from '../ui/Row';

/** One of a few `choices`, given as `{ value: label }`. */
export function ChoiceField({ label, choices, value, onChange }) {
  return (
    <View style={{ gap: space.sm, paddingVertical: space.xs }}>
      <Hint>{label}</Hint>
      <Row wrap role="radiogroup" aria-label={label}>
        {Object.entries(choices).map(([choice, text]) => (
          <Chip
            key={choice}
            role="radio"
            label={text}
            isChosen={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </Row>
    </View>
  );
}
