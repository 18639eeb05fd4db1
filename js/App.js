import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {EntitlementProvider} from './billing/EntitlementProvider';
import {ErrorBoundary} from './components/ErrorBoundary';
import {ModalHost} from './components/ModalHost';
import {SnackbarProvider} from './components/SnackbarProvider';
import {ContentProvider} from './content/ContentProvider';
import {InterruptedDraftsProvider} from './features/categoryCard/draft/InterruptedDraftsProvider';
import {AppNavigator} from './navigation/AppNavigator';
import {SettingsProvider, useSettings} from './storage/SettingsProvider';
import {StorageProvider} from './storage/StorageProvider';
import {ThemeProvider} from './theme/ThemeProvider';

function SettingsThemeProvider({children}) {
  const {theme, textScale} = useSettings();
  return (
    <ThemeProvider themeName={theme} textScale={textScale}>
      {children}
    </ThemeProvider>
  );
}

function StateProviders({billing, children}) {
  return (
    <ContentProvider>
      <StorageProvider>
        <SettingsProvider>
          <EntitlementProvider billing={billing}>
            <InterruptedDraftsProvider>
              <SnackbarProvider>{children}</SnackbarProvider>
            </InterruptedDraftsProvider>
          </EntitlementProvider>
        </SettingsProvider>
      </StorageProvider>
    </ContentProvider>
  );
}

export function App({billing}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StateProviders billing={billing}>
            <SettingsThemeProvider>
              <ErrorBoundary>
                <ModalHost>
                  <AppNavigator />
                </ModalHost>
              </ErrorBoundary>
            </SettingsThemeProvider>
          </StateProviders>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
