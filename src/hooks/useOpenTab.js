import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../constants/routes';

/** Returns `openTab(tabName)`, which also closes every screen above the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();
  return tabName =>
    navigation.navigate(ROUTES.tabs, { screen: tabName }, { pop: true });
}
