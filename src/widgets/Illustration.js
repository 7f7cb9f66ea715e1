import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../globalStyles';

const SIZE = 140;
const { illustration: soft, illustrationAccent: accent, surface, text: ink } = colors;
const outline = { fill: surface, stroke: soft, strokeWidth: 2.5 };
const stroke = { fill: 'none', strokeWidth: 5, strokeLinecap: 'round', strokeLinejoin: 'round' };

const CLOUD = 'M44 98a20 20 0 0 1-2-39.900 29 29 0 0 1 55.500-4A22 22 0 0 1 96 98Z';

const DRAWINGS = {
  plans: (
    <G>
      <Rect x={12} y={33} width={116} height={80} rx={8} {...outline} />
      <Path d="M25 49h90" stroke={ink} strokeWidth={1.5} strokeDasharray="4 4" />
      <Rect x={28} y={81} width={14} height={18} rx={4} fill={soft} />
      <Rect x={51} y={69} width={14} height={30} rx={4} fill={soft} />
      <Rect x={74} y={75} width={14} height={24} rx={4} fill={soft} />
      <Rect x={97} y={55} width={14} height={44} rx={4} fill={accent} />
    </G>
  ),
  chains: (
    <G>
      <Rect x={26} y={50} width={88} height={62} rx={6} {...outline} />
      <Path
        d="M28 30h84l10 22a13 11 0 0 1-26 0 13 11 0 0 1-26 0 13 11 0 0 1-26 0 13 11 0 0 1-26 0Z"
        fill={soft}
      />
      <Path d="M80 111V82a4 4 0 0 1 4-4h14a4 4 0 0 1 4 4v29Z" fill={soft} />
      <Path d="M53 77v20M43 87h20" {...stroke} stroke={accent} strokeWidth={7} />
    </G>
  ),
  tasks: (
    <G>
      <Rect x={32} y={26} width={76} height={94} rx={8} {...outline} />
      <Rect x={54} y={19} width={32} height={14} rx={5} fill={soft} />
      <Path d="M70 57h24M70 79h24M70 101h16M48 79h8M48 101h8" {...stroke} stroke={soft} />
      <Path d="m45 57 5 5 10-11" {...stroke} stroke={accent} />
    </G>
  ),
  messages: (
    <G>
      <Path
        d="M26 32h62a8 8 0 0 1 8 8v32a8 8 0 0 1-8 8H44L30 92V80h-4a8 8 0 0 1-8-8V40a8 8 0 0 1 8-8Z"
        {...outline}
      />
      <Path d="M34 49h46M34 63h28" {...stroke} stroke={soft} />
      <Path
        d="M78 70h38a8 8 0 0 1 8 8v18a8 8 0 0 1-8 8h-2v11l-13-11H78a8 8 0 0 1-8-8V78a8 8 0 0 1 8-8Z"
        fill={accent}
      />
      <Path d="M84 87h26" {...stroke} stroke={surface} />
    </G>
  ),
  people: (
    <G>
      <Circle cx={94} cy={58} r={13} fill={accent} />
      <Path d="M70 104a24 26 0 0 1 48 0Z" fill={accent} />
      <Circle cx={56} cy={50} r={17} {...outline} />
      <Path d="M24 108a32 34 0 0 1 64 0Z" {...outline} />
    </G>
  ),
  upload: (
    <G>
      <Rect x={24} y={28} width={84} height={84} rx={8} {...outline} />
      <Path d="M24 50h84M24 71h84M24 92h84M52 28v84" stroke={soft} strokeWidth={2} />
      <Circle cx={104} cy={102} r={20} fill={accent} />
      <Path d="M104 111V94m-7 6 7-7 7 7" {...stroke} stroke={surface} strokeWidth={3.5} />
    </G>
  ),
  search: (
    <G>
      <Circle cx={62} cy={62} r={32} {...outline} strokeWidth={5} />
      <Path d="M50 56h24M50 69h14" {...stroke} stroke={soft} />
      <Path d="m89 89 20 20" {...stroke} stroke={accent} strokeWidth={10} />
    </G>
  ),
  offline: (
    <G>
      <Path d={CLOUD} {...outline} />
      <Path d="m40 36 62 72" {...stroke} stroke={accent} />
    </G>
  ),
  synced: (
    <G>
      <Path d={CLOUD} {...outline} />
      <Path d="m56 70 10 10 19-20" {...stroke} stroke={colors.onTrackBar} />
    </G>
  ),
  error: (
    <G>
      <Path d="M63 32a8 8 0 0 1 14 0l37 62a8 8 0 0 1-7 12H33a8 8 0 0 1-7-12Z" {...outline} />
      <Path d="M70 56v20M70 90v.1" {...stroke} stroke={accent} strokeWidth={7} />
    </G>
  ),
  locked: (
    <G>
      <Path d="M52 62V48a18 18 0 0 1 36 0v14" {...stroke} stroke={soft} strokeWidth={7} />
      <Rect x={36} y={60} width={68} height={52} rx={8} {...outline} />
      <Path d="M70 80v12" {...stroke} stroke={accent} strokeWidth={9} />
    </G>
  ),
};

/** @param {keyof typeof DRAWINGS} props.name */
export const Illustration = ({ name, size = SIZE }) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
      <Circle cx={SIZE / 2} cy={SIZE / 2} r={SIZE / 2} fill={colors.mutedSurface} />
      {DRAWINGS[name]}
    </Svg>
  </View>
);
