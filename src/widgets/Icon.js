import { View } from 'react-native';
import { Icon as PaperIcon } from 'react-native-paper';

import { colors } from '../globalStyles';

/** A decorative Material Design icon. The control around it carries the label. */
export const Icon = ({ name, size = 20, color = colors.secondaryText }) => (
  <View aria-hidden>
    <PaperIcon source={name} size={size} color={color} />
  </View>
);
