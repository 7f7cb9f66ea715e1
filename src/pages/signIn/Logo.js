import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '../../globalStyles';

/** The app icon, as in assets/icon.svg. */
export const Logo = ({ size }) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 108 108" fill={colors.onPrimary}>
      <Rect width={108} height={108} rx={24} fill={colors.primary} />
      <Rect x={24} y={62} width={16} height={22} rx={4} opacity={0.6} />
      <Rect x={46} y={48} width={16} height={36} rx={4} opacity={0.8} />
      <Rect x={68} y={24} width={16} height={60} rx={4} />
      <Path
        d="M26 35H60"
        stroke={colors.onPrimary}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray="6 8"
      />
    </Svg>
  </View>
);
