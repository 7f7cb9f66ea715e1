import { useSelector } from 'react-redux';

import { selectMembership } from '../selectors/session';
import { getPermissions } from '../utilities/permissions';

/** @returns {import('../api/schema').components['schemas']['MembershipOut']} */
export const useMembership = () => useSelector(selectMembership);

export const usePermissions = () => getPermissions(useMembership()?.role);
