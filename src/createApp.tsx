import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { AppErrorView } from './components/organisms/common/AppErrorView';
import { ToastHost } from './components/organisms/common/ToastHost';
import { ServicesContext } from './hooks/common/useServices';
import { useThemePreference } from './hooks/common/useThemePreference';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/appServices';
import { createAppStore, type AppStore } from './store/createAppStore';
import { persistStateChanges, readPersistedState } from './store/persistence';
import { FONT_ASSETS } from './theme/fonts';
import { ThemeProvider } from './theme/ThemeProvider';

/** The app opens even when storage or a font fails: signed out, or in the system font. */
async function prepareLaunch(): Promise<AppStore> {
  const [persistedState] = await Promise.allSettled([readPersistedState(), loadFonts(FONT_ASSETS)]);
  const store = createAppStore(persistedState.status === 'fulfilled' ? persistedState.value : {});
  persistStateChanges(store);
  return store;
}

function ThemedApp(): ReactElement {
  return (
    <ThemeProvider preference={useThemePreference()}>
      {/* Every screen starts with the dark gradient. */}
      <StatusBar style="light" />
      <ErrorBoundary FallbackComponent={AppErrorView} onError={SplashScreen.hide}>
        <RootNavigator />
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}

/** Returns the root component. The splash screen stays until fonts, theme and first screen are ready. */
export function createApp(services: AppServices): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    const [store, setStore] = useState<AppStore | null>(null);
    useEffect(() => void prepareLaunch().then(setStore), []);
    if (!store) return null;

    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ServicesContext value={services}>
              <StoreProvider store={store}>
                <ThemedApp />
              </StoreProvider>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
