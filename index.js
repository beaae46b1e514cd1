import { registerRootComponent } from 'expo';
import App from './App';
import { refreshInBackground } from './src/platform/backgroundRefresh';
import { phone } from './src/platform/phone';
import { isUsableAddress } from './src/rules/serverAddress';
import { createBackend } from './src/services/friends/backend';
import { startLegroom } from './src/services/legroom';

const url = process.env.EXPO_PUBLIC_FRIENDS_URL;
const backend = isUsableAddress(url, { isRelease: !__DEV__ })
  ? createBackend({ url, fetch })
  : null;

const legroom = startLegroom({ ...phone, backend });

refreshInBackground(legroom.refresh);
registerRootComponent(() => <App legroom={legroom} />);
