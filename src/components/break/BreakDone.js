import { useEffect } from 'react';
import { SECOND } from '../../constants/timing';
import { useSelected } from '../../contexts/LegroomContext';
import { words } from '../../i18n/en';
import { Action } from '../ui/Action';
import { Announced } from '../ui/Announced';
import { Copy } from '../ui/Copy';
import { Emblem } from '../ui/Emblem';

const LINGER = 3 * SECOND;

export function BreakDone({ countToday, onLeave }) {
  const inForeground = useSelected(({ phone }) => phone.inForeground);

  useEffect(() => {
    if (!inForeground) return;
    const timer = setTimeout(onLeave, LINGER);
    return () => clearTimeout(timer);
  }, [inForeground, onLeave]);

  return (
    <>
      <Emblem icon="check" isSuccess>
        <Announced variant="displaySmall" centered>
          {words.break.done}
        </Announced>
        {countToday > 0 && (
          <Copy tone="onSurfaceVariant" centered>
            {words.home.breaksToday(countToday)}
          </Copy>
        )}
      </Emblem>
      <Action label={words.break.backHome} onPress={onLeave} />
    </>
  );
}
