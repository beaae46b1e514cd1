import { loadAsync } from 'expo-font';

/** A native build embeds these fonts through app.config.js. A browser loads them at runtime. */
export const loadFonts = () =>
  loadAsync({
    'Roboto-Regular': require('../../assets/fonts/Roboto-Regular.ttf'),
    'Roboto-Medium': require('../../assets/fonts/Roboto-Medium.ttf'),
    'Roboto-Bold': require('../../assets/fonts/Roboto-Bold.ttf'),
    MaterialDesignIcons: require('../../assets/fonts/MaterialDesignIcons.ttf'),
  });
