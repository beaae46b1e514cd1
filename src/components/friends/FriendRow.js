import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { radius, space } from '../../constants/theme';
import { words } from '../../i18n/en';
import { GlyphAction } from '../ui/Action';
import { Copy } from '../ui/Copy';
import { Glyph } from '../ui/Glyph';
import { flex, Row } from '../ui/Row';

export function FriendRow({ name, tookBreak, disabled, onRemove }) {
  const { colors } = useTheme();

  const renderUnderside = () => (
    <View aria-hidden style={[styles.underside, { backgroundColor: colors.error }]}>
      <Glyph icon="delete-outline" tone="onError" />
    </View>
  );

  function askToRemove(_, row) {
    row.close();
    onRemove();
  }

  return (
    <Swipeable
      enabled={!disabled}
      overshootRight={false}
      renderRightActions={renderUnderside}
      onSwipeableOpen={askToRemove}
    >
      <Row gap={12} style={[styles.row, { backgroundColor: colors.surfaceVariant }]}>
        <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primaryContainer }]}>
          <Copy variant="titleMedium" tone="onPrimaryContainer" maxFontSizeMultiplier={2}>
            {[...name][0]}
          </Copy>
        </View>
        <View accessible style={flex.fill}>
          <Copy>{name}</Copy>
          {tookBreak && (
            <Row gap={space.xs}>
              <Glyph icon="check-circle" size={16} tone="secondary" />
              <Copy variant="bodyMedium" tone="secondary" style={flex.shrink}>
                {words.friends.tookBreak}
              </Copy>
            </Row>
          )}
        </View>
        <GlyphAction
          icon="account-remove-outline"
          tone="onSurfaceVariant"
          label={words.friends.remove(name)}
          disabled={disabled}
          onPress={onRemove}
        />
      </Row>
    </Swipeable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  avatar: { ...centred, width: 44, height: 44, borderRadius: radius.round },
  underside: { ...centred, width: 80, margin: 1, borderRadius: radius.field },
});
