import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../navigation/routes';
import { Button } from '../../widgets/Button';

export const UploadSalesButton = ({ plan }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="outlined"
      icon="tray-arrow-up"
      label={t('imports.sales.action')}
      onPress={() => navigation.navigate(ROUTES.SALES_UPLOAD, { plan })}
    />
  );
};
