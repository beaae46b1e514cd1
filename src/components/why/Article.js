import Markdown from 'react-native-markdown-display';
import { useTheme } from 'react-native-paper';
import { space } from '../../constants/theme';
import { Heading } from '../ui/Copy';

// The library's own headings are not headings to a screen reader.
const rules = {
  heading2: (node, children) => (
    <Heading key={node.key} style={{ marginTop: space.sm }}>
      {children}
    </Heading>
  ),
};

export function Article({ children }) {
  const { colors, fonts } = useTheme();
  const style = {
    body: { ...fonts.bodyLarge, lineHeight: 24, color: colors.onSurface, gap: space.sm },
    heading2: { ...fonts.titleLarge, color: colors.primary },
    paragraph: { marginTop: 0, marginBottom: 0 },
    bullet_list: { gap: space.sm },
    bullet_list_icon: { marginLeft: 0 },
  };
  return (
    <Markdown rules={rules} style={style}>
      {children}
    </Markdown>
  );
}
