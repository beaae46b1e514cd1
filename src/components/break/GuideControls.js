import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { radius, space } from '../../constants/theme';
import { useLegroom, useSelected } from '../../contexts/LegroomContext';
import { words } from '../../i18n/en';
import { isGuideOn, isMusicOn } from '../../rules/guide';
import { Copy } from '../ui/Copy';
import { Glyph } from '../ui/Glyph';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';

function RoundToggle({ icon, label, isOn, onPress }) {
  const { colors } = useTheme();
  const look = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <TouchableRipple
      role="switch"
      aria-checked={isOn}
      borderless
      style={styles.toggle}
      onPress={onPress}
    >
      <View style={styles.content}>
        <View style={[styles.disc, look]}>
          <Glyph icon={icon} size={28} tone={isOn ? 'onPrimary' : 'onSurfaceVariant'} />
        </View>
        <Copy variant="labelLarge" centered>
          {label}
        </Copy>
      </View>
    </TouchableRipple>
  );
}

export function GuideControls() {
  const { guide } = useLegroom();
  const status = useSelected((state) => state.guide.status);
  const isGuided = useSelected(isGuideOn);
  const hasMusic = useSelected(isMusicOn);

  return (
    <>
      {status === 'failed' && <Notice text={words.break.audioUnavailable} />}
      {status === 'paused' && (
        <Notice
          kind="go"
          icon="pause"
          text={words.break.audioPaused}
          action={words.break.audioResume}
          onPress={guide.resume}
        />
      )}
      <Row justify="center" style={styles.toggles}>
        <RoundToggle
          icon="headphones"
          label={words.break.guided}
          isOn={isGuided}
          onPress={isGuided ? guide.stop : guide.start}
        />
        <RoundToggle
          icon={hasMusic ? 'music' : 'music-off'}
          label={words.break.music}
          isOn={hasMusic}
          onPress={() => guide.setMusic(!hasMusic)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  toggles: { alignItems: 'flex-start' },
  toggle: { width: 128, borderRadius: radius.card },
  content: { alignItems: 'center', gap: space.xs, padding: space.xs },
  disc: { padding: space.md, borderRadius: radius.round, borderWidth: 1 },
});
