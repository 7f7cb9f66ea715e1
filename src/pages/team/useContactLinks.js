import { Linking } from 'react-native';

import { useAction } from '../../hooks/useAction';

/** Returns handlers that open the phone's dialler and mail app. */
export const useContactLinks = ({ phone, email }) => {
  const [callPhone] = useAction(() => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`));
  // An address may hold `?` and `&`, which would start the link's header fields.
  const [writeMail] = useAction(() =>
    Linking.openURL(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)
  );
  return { callPhone, writeMail };
};
