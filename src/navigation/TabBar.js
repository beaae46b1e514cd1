import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { Copy } from '../components/ui/Copy';
import { Glyph } from '../components/ui/Glyph';
import { flex, Row } from '../components/ui/Row';
import { PAGE_WIDTH, space } from '../constants/theme';
import { words } from '../i18n/en';

const TABS = {
  Home: { label: words.home.title, icon: 'home-outline', activeIcon: 'home' },
  Friends: {
    label: words.friends.title,
    icon: 'account-multiple-outline',
    activeIcon: 'account-multiple',
  },
  Settings: { label: words.settings.title, icon: 'cog-outline', activeIcon: 'cog' },
};

function TabButton({ label, icon, activeIcon, isActive, onPress }) {
  const tone = isActive ? 'primary' : 'onSurfaceVariant';
  return (
    <TouchableRipple role="tab" aria-selected={isActive} style={flex.fill} onPress={onPress}>
      <View style={styles.tab}>
        <Glyph icon={isActive ? activeIcon : icon} size={26} tone={tone} />
        <Copy variant="labelMedium" tone={tone} maxFontSizeMultiplier={2}>
          {label}
        </Copy>
      </View>
    </TouchableRipple>
  );
}

/** The stock bar has a fixed height, which cuts off its labels when text is large. */
export function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  const look = {
    backgroundColor: colors.surface,
    borderTopColor: colors.outlineVariant,
    borderTopWidth: 1,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="navigation" style={look}>
      <Row role="tablist" gap={0} style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            {...TABS[name]}
            isActive={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' },
  tab: { alignItems: 'center', paddingVertical: space.sm, gap: 2 },
});
