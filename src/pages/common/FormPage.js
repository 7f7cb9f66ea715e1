import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../globalStyles';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { ActionBar } from '../../widgets/ActionBar';
import { Banner } from '../../widgets/Banner';
import { Button } from '../../widgets/Button';
import { Page } from './Page';
import { ScrollContent } from './ScrollContent';

/**
 * A full-screen form. `form` comes from `useForm`; `onSubmit` and `isSubmitting` from `useSubmit`.
 * A form whose write is queued passes its own `offlineMessage`.
 * @param {{label: string, onPress: Function}} [props.secondaryAction]
 */
export const FormPage = ({
  form,
  submitLabel,
  onSubmit,
  isSubmitting,
  isDestructive = false,
  secondaryAction,
  children,
  ...pageProps
}) => {
  const { t } = useTranslation();
  const formError = useFormState({ control: form.control }).errors.root?.message;

  // With large text it follows the fields: two stacked buttons and a keyboard would hide them.
  const isLargeText = useIsLargeText();
  const secondaryButton = secondaryAction && (
    <Button variant="outlined" style={styles.secondaryButton} {...secondaryAction} />
  );

  const footer = (
    <>
      {Boolean(formError) && (
        <Banner isFullWidth tone="error" icon="alert-circle" message={formError} />
      )}
      <ActionBar hasEqualWidths>
        {!isLargeText && secondaryButton}
        <Button
          label={submitLabel ?? t('common.save')}
          isLoading={isSubmitting}
          isDestructive={isDestructive}
          onPress={() => onSubmit()}
        />
      </ActionBar>
    </>
  );

  return (
    <Page isForm offlineMessage={t('sync.offlineForm')} footer={footer} {...pageProps}>
      <FormProvider {...form}>
        <ScrollContent contentContainerStyle={styles.fields}>
          {children}
          {isLargeText && secondaryButton}
        </ScrollContent>
      </FormProvider>
    </Page>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingTop: spacing.md },
  // Its label is the longer one, and has to fit half of a narrow phone.
  secondaryButton: { paddingHorizontal: spacing.xs },
});
