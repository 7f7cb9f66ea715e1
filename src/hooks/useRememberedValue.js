import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { valueRemembered } from '../reducers/settingsReducer';

/** Like `useState` for a small value that survives a restart, until sign-out. Empty deletes. */
export const useRememberedValue = key => {
  const dispatch = useDispatch();
  return [
    useSelector(state => state.settings.rememberedValues[key]),
    useCallback(value => dispatch(valueRemembered({ key, value })), [dispatch, key]),
  ];
};
