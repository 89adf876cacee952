import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { Platform, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Control from '../../components/common/Control';
import Icon from '../../components/common/Icon';
import BottomBar from '../../components/layout/BottomBar';
import { TABS } from '../../constants/routes';
import { usePalette } from '../../context/PaletteContext';

const TAB_ICONS = {
  [TABS.today]: faHouse,
  [TABS.tasks]: faListCheck,
  [TABS.focus]: faHourglassHalf,
  [TABS.track]: faSeedling,
  [TABS.insights]: faChartSimple,
};

// iOS maps 'tablist' to no trait, and Android throws for 'tabbar'.
const ROLE_PROPS =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

const FloatingTabBar = ({ state, navigation }) => {
  const { shadows } = usePalette();
  return (
    <BottomBar>
      <View
        {...ROLE_PROPS}
        collapsable={false}
        className="h-[60px] flex-1 flex-row rounded-full bg-surface p-1"
        style={shadows.floating}
      >
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'foregroundMuted';
          return (
            <Control
              key={key}
              role="tab"
              label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className={`flex-1 items-center justify-center gap-0.5 rounded-full ${isSelected ? 'bg-accent-tint' : 'bg-transparent'}`}
            >
              <Icon icon={TAB_ICONS[name]} color={color} size={20} />
              <AppText variant="tab" color={color}>
                {name}
              </AppText>
            </Control>
          );
        })}
      </View>
    </BottomBar>
  );
};

export default FloatingTabBar;
