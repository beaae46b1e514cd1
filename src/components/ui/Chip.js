import { StyleSheet } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { radius, space } from '../../constants/theme';
import { Copy } from './Copy';
import { Glyph } from './Glyph';
import { Row } from './Row';

/** A checkbox or radio, by `role`. Paper's own chip is too low for a thumb. */
export function Chip({ label, isChosen, ...props }) {
  const { colors } = useTheme();
  const tone = isChosen ? 'onSecondaryContainer' : 'onSurfaceVariant';
  const look = isChosen
    ? { backgroundColor: colors.secondaryContainer, borderColor: colors.secondary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <TouchableRipple aria-checked={isChosen} borderless style={[styles.chip, look]} {...props}>
      <Row gap={space.xs} justify="center">
        {isChosen && <Glyph icon="check" size={18} tone={tone} />}
        <Copy variant="labelLarge" tone={tone}>
          {label}
        </Copy>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  chip: {
    // Wide enough for the tick, so that choosing a chip does not move its neighbours.
    minWidth: 75,
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
  },
});
