import { Ellipse, Rect, Svg } from 'react-native-svg';

const Logo = ({ size }) => (
  <Svg width={size} height={size} viewBox="0 0 96 96">
    <Rect width="96" height="96" rx="24" fill="#2F6F3F" />
    <Ellipse cx="38" cy="68" rx="21" ry="10" fill="#FAF7F2" />
    <Ellipse cx="58" cy="45" rx="16" ry="8" fill="#CFE8D6" />
    <Ellipse cx="44" cy="26" rx="11" ry="6" fill="#A9D3B4" />
  </Svg>
);

export default Logo;
