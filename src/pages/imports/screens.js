import { ROUTES } from '../../navigation/routes';
import { SalesUploadPage } from './SalesUploadPage';
import { StoreUploadPage } from './StoreUploadPage';
import { UploadHistoryPage } from './UploadHistoryPage';

export const IMPORT_SCREENS = [
  { name: ROUTES.SALES_UPLOAD, component: SalesUploadPage, isForm: true },
  { name: ROUTES.STORE_UPLOAD, component: StoreUploadPage, isForm: true },
  { name: ROUTES.UPLOAD_HISTORY, component: UploadHistoryPage },
];
