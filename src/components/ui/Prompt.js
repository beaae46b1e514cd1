import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';
import { radius, space } from '../../constants/theme';
import { words } from '../../i18n/en';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Action } from './Action';
import { Copy, Heading } from './Copy';
import { Row } from './Row';

/** A dialog with Cancel and, given `confirm`, one more button. Mount it to show it. */
export function Prompt({ title, body, confirm, destructive, onConfirm, onClose, children }) {
  const backgroundColor = useTheme().colors.surfaceVariant;
  useAnnouncement(title);

  function confirmAndClose() {
    onClose();
    onConfirm();
  }

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={words.common.close}
        contentContainerStyle={[styles.sheet, { backgroundColor }]}
      >
        <ScrollView>
          <View role="dialog" aria-modal aria-label={title} style={styles.content}>
            <Heading variant="titleLarge">{title}</Heading>
            {body && <Copy tone="onSurfaceVariant">{body}</Copy>}
            {children}
            <Row wrap justify="flex-end">
              <Action mode="text" label={words.common.cancel} onPress={onClose} />
              {confirm && (
                <Action
                  mode="text"
                  tone={destructive ? 'error' : 'primary'}
                  label={confirm}
                  onPress={confirmAndClose}
                />
              )}
            </Row>
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: radius.raised,
  },
  content: { padding: space.md, paddingTop: space.lg, paddingBottom: space.sm, gap: space.sm },
});
