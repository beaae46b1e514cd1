import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { openBrowserPhone } from './browser/browserPhone';
import { loadFonts } from './browser/fonts';
import { Preview } from './browser/Preview';

loadFonts();

// As on a phone, screens that are not showing cannot take the focus.
enableScreens();

const browserPhone = openBrowserPhone(new URLSearchParams(location.search));
window.devPhone = browserPhone.phone;

registerRootComponent(() => <Preview browserPhone={browserPhone} />);
