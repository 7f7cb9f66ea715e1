import { useState } from 'react';
import { View } from 'react-native';

import { useNotificationOffset } from '../../hooks/useNotificationOffset';

/** Keeps notifications above `children`, whose height grows when buttons stack. */
export const PageFooter = ({ children }) => {
  const [height, setHeight] = useState(0);
  useNotificationOffset(height);
  return <View onLayout={event => setHeight(event.nativeEvent.layout.height)}>{children}</View>;
};
