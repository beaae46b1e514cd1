import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, space } from '../constants/theme';
import { useLegroom, useSelected } from '../contexts/LegroomContext';
import { words } from '../i18n/en';
import { Notice } from './ui/Notice';

/** Floats over whichever screen is showing, until it is dismissed. */
export function SaveFailure() {
  const { actions } = useLegroom();
  const hasFailed = useSelected((state) => state.saveFailed);
  const top = useSafeAreaInsets().top + space.sm;
  if (!hasFailed) return null;
  return (
    <View style={[styles.floating, { top }]}>
      <Notice
        text={words.notice.saveFailed}
        action={words.common.ok}
        onPress={actions.dismissSaveFailure}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    borderRadius: radius.card,
    boxShadow: shadow.raised,
  },
});
