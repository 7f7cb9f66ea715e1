import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { notificationAdded } from '../reducers/notificationReducer';

export const useNotify = () => {
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      notify: text => dispatch(notificationAdded({ text })),
      notifyError: ({ code, message, params, status }) =>
        dispatch(notificationAdded({ error: { code, message, params, status } })),
    }),
    [dispatch]
  );
};
