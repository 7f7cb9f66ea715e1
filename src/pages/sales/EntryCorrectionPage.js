import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCorrectEntryMutation } from '../../api/salesApi';
import { useAmountText } from '../../hooks/useAmountText';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../hooks/useFormat';
import { useNotify } from '../../hooks/useNotify';
import { useSubmit } from '../../hooks/useSubmit';
import { AmountField } from '../../widgets/form/AmountField';
import { FormPage } from '../common/FormPage';

export const EntryCorrectionPage = ({ navigation, route }) => {
  const { entry } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { notify } = useNotify();
  const { parseText, toText } = useAmountText();
  const [correctEntry] = useCorrectEntryMutation();
  const form = useForm({ defaultValues: { value: toText(entry.value) } });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const [submit, isSubmitting] = useSubmit(form, async values => {
    await correctEntry({
      planId: entry.planId,
      entryId: entry.id,
      value: parseText(values.value, entry).value,
      expectedValue: entry.value,
    }).unwrap();
    markSaved();
    notify(t('sales.correct.done'));
    navigation.goBack();
  });

  return (
    <FormPage
      form={form}
      title={t('sales.correct.title')}
      subtitle={format.details(entry.storeName, format.date(entry.date, 'long'))}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <AmountField
        name="value"
        label={t(`sales.form.value.${entry.metric}`)}
        hint={t('sales.correct.hint', { amount: format.amount(entry.value, entry) })}
        measure={entry}
        autoFocus
        selectTextOnFocus
      />
    </FormPage>
  );
};
