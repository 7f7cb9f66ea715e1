import { useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

/** Unlike the Jest preset's Modal, it calls `onDismiss` after hiding, as iOS does. */
export const FakeModal = ({ visible = true, onDismiss, ...props }) => {
  const reportDismissal = useEffectEvent(() => Platform.OS === 'ios' && onDismiss?.());

  useEffect(() => {
    if (!visible) reportDismissal();
  }, [visible]);

  return visible && <View {...props} />;
};
