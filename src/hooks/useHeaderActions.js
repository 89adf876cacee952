import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../constants/routes';

function useRouteAction(routeName, label, icon) {
  const navigation = useNavigation();
  return { label, icon, onPress: () => navigation.navigate(routeName) };
}

/** Returns the `IconButton` props that open Search. */
export function useSearchAction() {
  return useRouteAction(ROUTES.search, 'Search', faMagnifyingGlass);
}

/** Returns the `IconButton` props that open Settings. */
export function useSettingsAction() {
  return useRouteAction(ROUTES.settings, 'Settings', faGear);
}
