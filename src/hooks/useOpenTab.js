import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../constants/routes';

/** Returns `openTab(tabName, params)`, which also closes every screen above the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (tabName, params) =>
    navigation.navigate(
      ROUTES.tabs,
      { screen: tabName, params },
      { pop: true },
    );
}
