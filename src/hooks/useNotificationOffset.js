import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

export const NotificationOffsetContext = createContext(0);
export const SetNotificationOffsetContext = createContext(() => {});

/** Keeps notifications `offset` above the bottom inset while the calling page has focus. */
export const useNotificationOffset = offset => {
  const setOffset = useContext(SetNotificationOffsetContext);
  useFocusEffect(
    useCallback(() => {
      setOffset(offset);
      return () => setOffset(0);
    }, [offset, setOffset])
  );
};
