import createIconSet from '@expo/vector-icons/createIconSet';
import { useTheme } from 'react-native-paper';

// MaterialCommunityIcons, cut down to constants/glyphNames.json by `npm run fonts`.
const Icons = createIconSet(
  require('../../../assets/fonts/glyphs.json'),
  'MaterialDesignIcons',
  require('../../../assets/fonts/MaterialDesignIcons.ttf'),
);

/** A decorative icon. `tone` names a colour of the theme. */
export function Glyph({ icon, size = 24, tone = 'onSurfaceVariant', color }) {
  const { colors } = useTheme();
  return <Icons name={icon} size={size} color={color ?? colors[tone]} aria-hidden />;
}
