import { skipToken } from '@reduxjs/toolkit/query';

import { chainApi } from '../api/chainApi';
import { useMembership } from './useMembership';
import { useResource } from './useResource';

/** The name of the user's chain; undefined for supplier staff, and until it has loaded. */
export const useOwnChainName = () =>
  useResource(chainApi.endpoints.getChain, useMembership().chainId ?? skipToken).data?.name;
