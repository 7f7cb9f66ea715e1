import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../navigation/routes';
import { Button } from '../../widgets/Button';

/** Opens the entry form, filled in with `store` (`{id, name}`) and `date` if given. */
export const AddEntryButton = ({ planId, store, date }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="plus"
      label={t('sales.add')}
      onPress={() => navigation.navigate(ROUTES.ENTRY_FORM, { planId, store, date })}
    />
  );
};
