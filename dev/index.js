import { registerRootComponent } from 'expo';
import { openBrowserPhone } from './browser/browserPhone';
import { Preview } from './browser/Preview';

const browserPhone = openBrowserPhone(new URLSearchParams(location.search));
window.devPhone = browserPhone.phone;

registerRootComponent(() => <Preview browserPhone={browserPhone} />);
