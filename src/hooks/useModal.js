import { useEffect, useRef, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Keyboard,
  Platform,
  useAnimatedValue,
} from 'react-native';

const ENTRANCE = { toValue: 1, duration: 260, easing: Easing.out(Easing.cubic) };
const EXIT = { toValue: 0, duration: 160, easing: Easing.in(Easing.quad) };

const animateValue = async (value, config) => {
  if (await AccessibilityInfo.isReduceMotionEnabled()) {
    value.setValue(config.toValue);
    return;
  }
  await new Promise(resolve => {
    Animated.timing(value, { ...config, useNativeDriver: true }).start(resolve);
  });
};

/**
 * Drives a `ModalFrame` that is open while it is mounted. `progress` runs from 0 (closed) to 1.
 *
 * `close(onClosed)` calls `onClosed` once the modal has left the screen. iOS presents no other
 * modal, picker or share sheet before then.
 */
export const useModal = () => {
  const progress = useAnimatedValue(0);
  const [isVisible, setIsVisible] = useState(true);
  const onClosedRef = useRef(null);

  useEffect(() => {
    Keyboard.dismiss();
    animateValue(progress, ENTRANCE);
  }, [progress]);

  // Only iOS reports the end of a dismissal.
  useEffect(() => {
    if (!isVisible && Platform.OS !== 'ios') onClosedRef.current();
  }, [isVisible]);

  const close = async onClosed => {
    // The first of several presses decides.
    if (onClosedRef.current) return;
    onClosedRef.current = onClosed;
    await animateValue(progress, EXIT);
    setIsVisible(false);
  };

  const handleDismiss = () => Platform.OS === 'ios' && onClosedRef.current?.();

  return { progress, isVisible, close, handleDismiss };
};
