import { memo } from 'react';
import { Circle, G, Path, Svg } from 'react-native-svg';

const LINE_COLOR = '#253041';
const FACES = {
  1: { color: '#B9B4E3', mouthPath: 'M17 33q7-7 14 0' },
  2: { color: '#B4CBEB', mouthPath: 'M18 32q6-3 12 0' },
  3: { color: '#EBDDB0', mouthPath: 'M18 31h12' },
  4: { color: '#BFE0B4', mouthPath: 'M17 29q7 6 14 0' },
  5: { color: '#8FCFA3', mouthPath: 'M16 28q8 11 16 0z', isLaughing: true },
};

const MoodFace = ({ score, size }) => {
  const { color, mouthPath, isLaughing } = FACES[score];
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Circle cx="24" cy="24" r="24" fill={color} />
      <G
        stroke={LINE_COLOR}
        fill={LINE_COLOR}
        strokeWidth="2.2"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {isLaughing ? (
          <Path d="M14 21q3-4 6 0M28 21q3-4 6 0" fill="none" />
        ) : (
          <>
            <Circle cx="17" cy="20" r="1.2" />
            <Circle cx="31" cy="20" r="1.2" />
          </>
        )}
        <Path d={mouthPath} fill={isLaughing ? LINE_COLOR : 'none'} />
      </G>
    </Svg>
  );
};

export default memo(MoodFace);
