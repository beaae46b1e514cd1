import { Action } from '../components/ui/Action';
import { Announced } from '../components/ui/Announced';
import { Heading } from '../components/ui/Copy';
import { Emblem } from '../components/ui/Emblem';
import { Page } from '../components/ui/Page';
import { words } from '../i18n/en';

export default function Recovery({ message, onRetry }) {
  return (
    <Page tinted contentStyle={{ justifyContent: 'center' }}>
      <Emblem icon="alert-circle-outline">
        <Heading variant="headlineSmall" aria-level={1} centered>
          {words.recovery.title}
        </Heading>
        <Announced tone="onSurfaceVariant" centered>
          {message}
        </Announced>
      </Emblem>
      <Action mode="filled" label={words.common.tryAgain} onPress={onRetry} />
    </Page>
  );
}
