import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { loadAttachmentUri } from '../../actions/attachmentActions';
import { selectIsOnline } from '../../selectors/session';

/**
 * Loads an attachment's file. A failed download runs again when the connection changes.
 * @returns {{uri?: string, error?: object}} Neither, while loading.
 */
export const useAttachmentUri = ({ id, uri: draftUri }) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState({});
  const isLoaded = result.id === id && Boolean(result.uri);

  useEffect(() => {
    if (isLoaded) return undefined;
    let isCurrent = true;
    dispatch(loadAttachmentUri({ id, uri: draftUri })).then(
      uri => isCurrent && setResult({ id, uri }),
      error => isCurrent && setResult({ id, error })
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id, draftUri, isLoaded, isOnline]);

  return result.id === id ? result : {};
};
