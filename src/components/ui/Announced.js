import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Copy } from './Copy';

/** Text that a screen reader speaks as it appears. Without text, nothing shows. */
export function Announced({ children, ...props }) {
  useAnnouncement(children);
  if (!children) return null;
  return (
    <Copy role="alert" {...props}>
      {children}
    </Copy>
  );
}

export const ErrorText = (props) => <Announced variant="bodyMedium" tone="error" {...props} />;
