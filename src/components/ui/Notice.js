import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius, space } from '../../constants/theme';
import { Action } from './Action';
import { Announced } from './Announced';
import { Copy } from './Copy';
import { Glyph } from './Glyph';
import { flex, Row } from './Row';

const KINDS = {
  warning: { ground: 'tertiaryContainer', ink: 'onTertiaryContainer', Message: Announced },
  go: { ground: 'secondaryContainer', ink: 'onSecondaryContainer', Message: Copy },
};

/** A banner, with at most one thing to do about it. */
export function Notice({ icon = 'alert-circle-outline', kind = 'warning', text, action, onPress }) {
  const { ground, ink, Message } = KINDS[kind];
  const backgroundColor = useTheme().colors[ground];
  return (
    <Row wrap gap={0} style={[styles.notice, { backgroundColor }]}>
      <Row style={styles.message}>
        <Glyph icon={icon} tone={ink} />
        <Message variant="bodyMedium" tone={ink} style={flex.shrink}>
          {text}
        </Message>
      </Row>
      {action && (
        <View style={styles.action}>
          <Action mode="text" tone={ink} label={action} onPress={() => onPress()} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.card, paddingHorizontal: space.sm, paddingVertical: space.xs },
  message: { flexShrink: 1, padding: space.sm },
  action: { marginLeft: 'auto', maxWidth: '100%' },
});
