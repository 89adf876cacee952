import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { useEffect, useMemo } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { getTokenName, PALETTES, SHADOWS } from '../constants/tokens';
import { useSetting } from '../hooks/useSetting';
import { PaletteContext } from './PaletteContext';

function createPalette(colorScheme) {
  const colors = PALETTES[colorScheme];
  const variableEntries = Object.entries(colors).map(([key, color]) => [
    `--${getTokenName(key)}`,
    color,
  ]);
  return {
    colorScheme,
    colors,
    shadows: SHADOWS[colorScheme],
    cssVariables: vars(Object.fromEntries(variableEntries)),
  };
}

const PaletteProvider = ({ children }) => {
  const preference = useSetting('colorScheme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const palette = useMemo(() => createPalette(colorScheme), [colorScheme]);

  // Native dialogs and pickers follow the preference too.
  useEffect(() => {
    nativeColorScheme.set(preference);
  }, [preference]);

  return (
    <PaletteContext.Provider value={palette}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View className="flex-1" style={palette.cssVariables}>
        {children}
      </View>
    </PaletteContext.Provider>
  );
};

export default PaletteProvider;
