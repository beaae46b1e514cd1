import { words } from '../../i18n/en';
import { Notice } from '../ui/Notice';

export function RefusalNotice({ reason, onRetry }) {
  if (!reason) return null;
  return (
    <Notice
      icon={reason === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
      text={words.refusal[reason]}
      action={onRetry && words.common.tryAgain}
      onPress={onRetry}
    />
  );
}
