import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_SOURCES } from './components/base/fonts';
import { RootNavigator } from './components/navigation/RootNavigator';
import { RenderErrorBoundary } from './components/RenderErrorBoundary';
import { PaletteProvider } from './context/PaletteContext';
import { ServicesContext } from './context/ServicesContext';
import { useStore } from './context/useStore';
import { RenderErrorScreen } from './screens/RenderErrorScreen';
import type { Services } from './services/services';

interface AppProps {
  services: Services;
  /** Called when the first screen has rendered. */
  onReady?: () => void;
}

export function App({ services, onReady }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = useStore(services.lifecycle.isReady) && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.localization}>
        <PaletteProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <RenderErrorBoundary
                renderFallback={(retry) => <RenderErrorScreen onRetry={retry} />}
              >
                <RootNavigator />
              </RenderErrorBoundary>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PaletteProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
