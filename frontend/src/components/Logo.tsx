import Svg, { Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../shared/theme';

const FRUIT_PATH = 'M40 23 36 8q0-2 2-1l7 6 4-8q1-2 2 0l4 8 7-6q2-1 2 1l-4 15a37 36 0 1 1-20 0Z';
const SEED_PATH = 'M50 54c-3-4-6.5-7-6.5-11.5a6.5 6.5 0 0 1 13 0c0 4.5-3.5 7.5-6.5 11.5Z';
const SEED_ANGLES = [0, 72, 144, 216, 288];

interface LogoProps {
  size: number | `${number}%`;
  color?: ColorName;
  seedColor?: ColorName;
}

/** The pomegranate mark. The hero card's watermark uses `heroAccent` with `hero` seeds. */
export function Logo({ size, color = 'primary', seedColor = 'background' }: LogoProps) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={FRUIT_PATH} fill={colors[color]} />
      {SEED_ANGLES.map((angle) => (
        <Path
          key={angle}
          d={SEED_PATH}
          fill={colors[seedColor]}
          transform={`rotate(${angle} 50 59)`}
        />
      ))}
    </Svg>
  );
}
