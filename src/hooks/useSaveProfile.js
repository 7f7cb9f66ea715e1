import { useDispatch } from 'react-redux';

import { receiveProfile } from '../actions/sessionActions';
import { useUpdateProfileMutation } from '../api/profileApi';

/** Returns a function that saves changes to the profile and applies them, or throws. */
export const useSaveProfile = () => {
  const dispatch = useDispatch();
  const [updateProfile] = useUpdateProfileMutation();
  return async changes => dispatch(receiveProfile(await updateProfile(changes).unwrap()));
};
