import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import ToastHost from '../components/common/ToastHost';
import { usePalette } from '../context/PaletteContext';
import { SheetRegistryContext } from '../context/SheetRegistryContext';
import AppEffects from './components/AppEffects';
import RootStack from './RootStack';

function createNavigationTheme({ colorScheme, colors }) {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.foreground,
      border: colors.outline,
      notification: colors.accent,
    },
  };
}

const RootNavigator = () => {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const navigationRef = useNavigationContainerRef();
  const [sheetRegistry] = useState(() => new Map());
  const [isReady, setIsReady] = useState(false);

  return (
    <SheetRegistryContext.Provider value={sheetRegistry}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        onReady={() => setIsReady(true)}
      >
        <RootStack />
      </NavigationContainer>
      {isReady && <AppEffects navigationRef={navigationRef} />}
      {isReady && <ToastHost navigationRef={navigationRef} />}
    </SheetRegistryContext.Provider>
  );
};

export default RootNavigator;
