import { ROUTES } from '../../navigation/routes';
import { ChainFormPage } from './ChainFormPage';
import { ChainPage } from './ChainPage';
import { StoreFormPage } from './StoreFormPage';
import { StorePage } from './StorePage';
import { StoresPage } from './StoresPage';

export const CHAIN_SCREENS = [
  { name: ROUTES.CHAIN, component: ChainPage },
  { name: ROUTES.CHAIN_FORM, component: ChainFormPage, isForm: true },
  { name: ROUTES.STORES, component: StoresPage },
  { name: ROUTES.STORE, component: StorePage },
  { name: ROUTES.STORE_FORM, component: StoreFormPage, isForm: true },
];
