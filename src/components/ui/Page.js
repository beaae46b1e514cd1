import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_WIDTH, space, TOUCH_TARGET } from '../../constants/theme';
import { words } from '../../i18n/en';
import { GlyphAction } from './Action';
import { Heading } from './Copy';
import { flex, Row } from './Row';

export const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

function Header({ title, onBack }) {
  return (
    <Row gap={0} style={styles.header}>
      {onBack && <GlyphAction icon="arrow-left" label={words.common.back} onPress={onBack} />}
      <Heading variant="titleLarge" aria-level={1} centered style={flex.fill}>
        {title}
      </Heading>
      {onBack && <View style={styles.counterweight} />}
    </Row>
  );
}

/** Every screen's frame: safe areas, header, keyboard and overflow. */
export function Page({ title, onBack, inTabs, tinted, contentStyle, children }) {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const frame = {
    backgroundColor: colors.background,
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
  };
  const paddingBottom = space.md + (inTabs ? 0 : bottom);

  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={[flex.fill, frame]}>
      {tinted && (
        <LinearGradient
          colors={[colors.backgroundTint, colors.background]}
          style={StyleSheet.absoluteFill}
          {...DIAGONAL}
        />
      )}
      {title && <Header title={title} onBack={onBack} />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingTop: title ? space.xs : space.md, paddingBottom },
          contentStyle,
        ]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const column = { width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' };

const styles = StyleSheet.create({
  header: { ...column, minHeight: 56, padding: space.xs },
  counterweight: { width: TOUCH_TARGET },
  content: { ...column, flexGrow: 1, paddingHorizontal: space.md, gap: space.md },
});
