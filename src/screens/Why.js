import { Linking } from 'react-native';
import { Card } from '../components/ui/Card';
import { Copy } from '../components/ui/Copy';
import { Glyph } from '../components/ui/Glyph';
import { ListRow } from '../components/ui/ListRow';
import { Page } from '../components/ui/Page';
import { flex, Row } from '../components/ui/Row';
import { Article } from '../components/why/Article';
import { CadenceChart } from '../components/why/CadenceChart';
import { words } from '../i18n/en';
import { why } from '../i18n/why';

export default function Why({ navigation }) {
  return (
    <Page title={words.settings.why} onBack={navigation.goBack}>
      <Article>{why.beforeChart}</Article>
      <CadenceChart />
      <Article>{why.afterChart}</Article>
      <Card>
        {why.links.map(({ title, url }) => (
          <ListRow
            key={url}
            role="link"
            icon="open-in-new"
            title={title}
            value={why.opensBrowser}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </Card>
      <Card tone="primaryContainer">
        <Row gap={12}>
          <Glyph icon="information-outline" tone="onPrimaryContainer" />
          <Copy variant="bodyMedium" tone="onPrimaryContainer" style={flex.fill}>
            {words.common.disclaimer}
          </Copy>
        </Row>
      </Card>
    </Page>
  );
}
