import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useState } from 'react';
import { View } from 'react-native';

import { SetFooterHeightContext } from '../../providers/FooterHeightProvider';

/** Reports its height while its page has focus, so that `NotificationBar` stays above it. */
export const PageFooter = ({ children }) => {
  const setFooterHeight = useContext(SetFooterHeightContext);
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setFooterHeight(height);
      return () => setFooterHeight(0);
    }, [height, setFooterHeight])
  );

  return <View onLayout={event => setHeight(event.nativeEvent.layout.height)}>{children}</View>;
};
