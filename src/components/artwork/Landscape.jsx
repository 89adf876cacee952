import { View } from 'react-native';
import { Circle, Ellipse, G, Path, Rect, Svg } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext';

const ARTWORK_COLORS = {
  light: {
    sky: '#FBF1DC',
    sun: '#F3D692',
    hills: ['#CFE8D6', '#A9D3B4', '#7FB890'],
    stones: '#FAF7F2',
    trees: '#2F6F3F',
  },
  dark: {
    sky: '#2B3157',
    sun: '#E5BE73',
    hills: ['#38586A', '#2F5E55', '#244A3E'],
    stones: '#A9C2BC',
    trees: '#12291F',
  },
};

/** Fills its container and crops to it. Set the height with `className`. */
const Landscape = ({ className }) => {
  const { sky, sun, hills, stones, trees } =
    ARTWORK_COLORS[usePalette().colorScheme];
  return (
    <View className={`overflow-hidden rounded-sheet ${className}`}>
      <View className="absolute inset-0">
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 358 300"
          preserveAspectRatio="xMidYMid slice"
        >
          <Rect width="358" height="300" fill={sky} />
          <Circle cx="246" cy="112" r="62" fill={sun} opacity={0.3} />
          <Circle cx="246" cy="112" r="40" fill={sun} />
          <Path d="M0 140Q70 88 160 134T358 128V300H0z" fill={hills[0]} />
          <Path d="M0 196Q110 132 220 166T358 160V300H0z" fill={hills[1]} />
          <Path d="M0 236Q130 186 358 226V300H0z" fill={hills[2]} />
          <G fill={stones}>
            <Ellipse cx="150" cy="272" rx="42" ry="14" />
            <Ellipse cx="196" cy="238" rx="31" ry="10" />
            <Ellipse cx="166" cy="208" rx="22" ry="7" />
            <Ellipse cx="196" cy="186" rx="15" ry="5" />
            <Ellipse cx="180" cy="170" rx="10" ry="3.4" />
          </G>
          <G fill={trees}>
            <Ellipse cx="58" cy="158" rx="19" ry="30" />
            <Rect x="56" y="180" width="4" height="26" rx="2" />
            <G opacity={0.75}>
              <Ellipse cx="306" cy="178" rx="13" ry="20" />
              <Rect x="304.5" y="197" width="3" height="14" rx="1.5" />
            </G>
          </G>
        </Svg>
      </View>
    </View>
  );
};

export default Landscape;
