import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { withErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { PaperProvider, Portal } from 'react-native-paper';
import { SaveFailure } from './src/components/SaveFailure';
import { themes } from './src/constants/theme';
import { LegroomContext, useLegroom, useSelected } from './src/contexts/LegroomContext';
import { words } from './src/i18n/en';
import { Navigation } from './src/navigation/Navigation';
import Recovery from './src/screens/Recovery';

preventAutoHideAsync();

function RenderErrorFallback({ resetErrorBoundary }) {
  return <Recovery message={words.recovery.crashed} onRetry={resetErrorBoundary} />;
}

// Dialogs render in the nearest portal host, and PaperProvider's is outside the error boundary.
function NavigationWithDialogs() {
  return (
    <Portal.Host>
      <Navigation />
    </Portal.Host>
  );
}

const GuardedNavigation = withErrorBoundary(NavigationWithDialogs, {
  FallbackComponent: RenderErrorFallback,
});

function useChosenTheme() {
  const { platform } = useLegroom();
  const appearance = useSelected(({ settings }) => settings.appearance);
  const systemTheme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  const theme = themes[appearance] ?? systemTheme;

  useEffect(() => {
    platform.setAppearance(appearance);
  }, [platform, appearance]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return theme;
}

function Shell() {
  const { refresh } = useLegroom();
  const theme = useChosenTheme();
  const phase = useSelected((state) => state.phase);
  const isReady = phase !== 'loading';

  useEffect(() => {
    if (isReady) hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {phase === 'ready' ? (
        <GuardedNavigation />
      ) : (
        <Recovery message={words.recovery.unavailable} onRetry={refresh} />
      )}
      <SaveFailure />
    </PaperProvider>
  );
}

/** The screens of a running app, as `startLegroom` returns it. */
export default function App({ legroom }) {
  return (
    <LegroomContext value={legroom}>
      <Shell />
    </LegroomContext>
  );
}
