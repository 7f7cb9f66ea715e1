import { useState } from 'react';

import {
  NotificationOffsetContext,
  SetNotificationOffsetContext,
} from '../hooks/useNotificationOffset';

/** Passes the offset of `useNotificationOffset` to `NotificationBar`. */
export const NotificationOffsetProvider = ({ children }) => {
  const [offset, setOffset] = useState(0);
  return (
    <SetNotificationOffsetContext value={setOffset}>
      <NotificationOffsetContext value={offset}>{children}</NotificationOffsetContext>
    </SetNotificationOffsetContext>
  );
};
