import { Image, StyleSheet, View } from 'react-native';
import { ScheduleFields } from '../components/fields/ScheduleFields';
import { ExactAlarmsNotice, LeavingNotice, UnreadableNotices } from '../components/Notices';
import { Action } from '../components/ui/Action';
import { Copy, Heading, Hint } from '../components/ui/Copy';
import { Page } from '../components/ui/Page';
import { flex, Row } from '../components/ui/Row';
import { space } from '../constants/theme';
import { useLegroom, useSelected } from '../contexts/LegroomContext';
import { useScheduleForm } from '../hooks/useScheduleForm';
import { words } from '../i18n/en';

export default function Onboarding() {
  const { actions } = useLegroom();
  const willAsk = useSelected(({ access }) => access.canAsk);
  const { control, trigger, handleSubmit } = useScheduleForm();

  return (
    <Page>
      <UnreadableNotices />
      <LeavingNotice />
      <View style={styles.welcome}>
        <Row wrap gap={12}>
          <Image source={require('../../assets/brand/mark.png')} aria-hidden style={styles.mark} />
          <Heading variant="headlineSmall" aria-level={1} style={flex.shrink}>
            {words.onboarding.title}
          </Heading>
        </Row>
        <Copy>{words.onboarding.intro}</Copy>
        <Hint>{words.common.disclaimer}</Hint>
      </View>

      <ScheduleFields
        control={control}
        whenInvalid={words.onboarding.fixFirst}
        onCommit={() => trigger()}
      />
      <ExactAlarmsNotice />
      {willAsk && <Hint centered>{words.onboarding.permission}</Hint>}
      <Action
        mode="filled"
        label={words.common.save}
        onPress={handleSubmit(actions.finishOnboarding)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: space.sm },
  mark: { width: 44, height: 44 },
});
