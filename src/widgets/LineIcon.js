import { useWindowDimensions, View } from 'react-native';

import { typography } from '../globalStyles';
import { Icon } from './Icon';
import { MAX_FONT_SCALE } from './Text';

/** An icon level with the first line of the `variant` text beside it, at any text size. */
export const LineIcon = ({ variant, ...props }) => {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const height = typography[variant].lineHeight * fontScale;
  return (
    <View style={{ alignSelf: 'flex-start', height, justifyContent: 'center' }}>
      <Icon {...props} />
    </View>
  );
};
