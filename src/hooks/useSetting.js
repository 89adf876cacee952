import { useSelector } from './useSelector';

function selectSetting({ settings }, key) {
  return settings.getValue(key);
}

export function useSetting(key) {
  return useSelector(selectSetting, key);
}
