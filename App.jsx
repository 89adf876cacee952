import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import ErrorBoundary from './src/components/common/ErrorBoundary';
import PaletteProvider from './src/context/PaletteProvider';
import { RuntimeContext } from './src/context/RuntimeContext';
import AppLockGate from './src/screens/lock/AppLockGate';
import RecoveryScreen from './src/screens/recovery/RecoveryScreen';
import UpdateRequiredScreen from './src/screens/recovery/UpdateRequiredScreen';
import RootNavigator from './src/stacks/RootNavigator';

/** The entry point provides `runtime` and the safe-area insets. */
const App = ({ runtime }) => {
  useEffect(() => {
    runtime.services.splashScreen.hide();
  }, [runtime]);

  return (
    <RuntimeContext.Provider value={runtime}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <PaletteProvider>
            {runtime.database.hasNewerSchema ? (
              <UpdateRequiredScreen />
            ) : (
              <AppLockGate>
                <ErrorBoundary Fallback={RecoveryScreen}>
                  <RootNavigator />
                </ErrorBoundary>
              </AppLockGate>
            )}
          </PaletteProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </RuntimeContext.Provider>
  );
};

export default App;
