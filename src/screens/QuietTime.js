import { RangeEditor } from '../components/settings/RangeEditor';
import { words } from '../i18n/en';
import { quietTimeSchema } from '../rules/forms';

export default function QuietTime({ route }) {
  return (
    <RangeEditor
      list="quietTimes"
      schema={quietTimeSchema}
      title={words.ranges.quietTime}
      hint={words.ranges.quietHint}
      {...route.params}
    />
  );
}
