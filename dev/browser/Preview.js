import { lazy, memo, Suspense, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import App from '../../App';
import './preview.css';
import { Banner, CoverScreen, SystemPage } from './SystemScreens';

const Panel = lazy(() => import('./Panel'));
const SteadyApp = memo(App);

// Above a tablet's width, so that tablets can be previewed at full size.
const WIDE = 900;

export function Preview({ browserPhone: { name, phone, subscribe, getSnapshot } }) {
  const { isLocked, legroom, launches, isBooting } = useSyncExternalStore(subscribe, getSnapshot);
  const isWide = useWindowDimensions().width >= WIDE;
  if (isBooting) return null;

  return (
    <div className={isWide ? 'preview wide' : 'preview'}>
      <div className="phone">
        <div className="app" inert={isLocked || phone.state.systemPage !== null}>
          {legroom && <SteadyApp key={launches} legroom={legroom} />}
        </div>
        {phone.state.systemPage && <SystemPage phone={phone} />}
        {(isLocked || !legroom) && <CoverScreen phone={phone} isLocked={isLocked} />}
        <Banner phone={phone} isLocked={isLocked} />
      </div>
      <Suspense>
        {isWide && <Panel name={name} phone={phone} isLocked={isLocked} isAppOpen={!!legroom} />}
      </Suspense>
    </div>
  );
}
