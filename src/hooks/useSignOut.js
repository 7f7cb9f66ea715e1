import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { signOut } from '../actions/sessionActions';
import { selectUnsentWrites } from '../selectors/writeQueue';
import { useConfirm } from './useConfirm';

/** Returns a function that asks, warning of unsent writes, and then signs out. */
export const useSignOut = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const count = useSelector(selectUnsentWrites).length;

  return async () => {
    const isConfirmed = await confirm({
      title: t('signIn.signOut.title'),
      message: t(count ? 'signIn.signOut.unsent' : 'signIn.signOut.message', { count }),
      confirmLabel: t('signIn.signOut.action'),
      isDestructive: count > 0,
    });
    if (isConfirmed) await dispatch(signOut());
  };
};
