import { StyleSheet, Switch, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { space } from '../../constants/theme';
import { Copy, Hint } from './Copy';
import { Glyph } from './Glyph';
import { flex, Row } from './Row';

/** A row in a card: icon, title, value, and a chevron unless something else is `trailing`. */
export function ListRow({
  icon,
  title,
  value,
  tone,
  trailing = <Glyph icon="chevron-right" />,
  ...props
}) {
  return (
    <TouchableRipple role="button" style={styles.row} {...props}>
      <Row gap={12}>
        <Glyph icon={icon} tone={tone} />
        <View style={flex.fill}>
          <Copy tone={tone}>{title}</Copy>
          {value && <Hint>{value}</Hint>}
        </View>
        {trailing}
      </Row>
    </TouchableRipple>
  );
}

/** The whole row is the switch; the drawn one only shows its state. */
export function SwitchRow({ isOn, onChange, ...props }) {
  const { colors } = useTheme();
  const drawnSwitch = (
    <View inert aria-hidden style={styles.untouchable}>
      <Switch
        value={isOn}
        trackColor={{ true: colors.primary, false: colors.outline }}
        ios_backgroundColor={colors.outline}
        thumbColor={colors.switchThumb}
        activeThumbColor={colors.switchThumb}
      />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailing={drawnSwitch}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Reaches the card's edges, so that the ripple does too.
  row: {
    minHeight: 52,
    justifyContent: 'center',
    marginHorizontal: -space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  untouchable: { pointerEvents: 'none' },
});
