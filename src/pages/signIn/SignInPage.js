import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { useRequestCodeMutation } from '../../api/authApi';
import { spacing } from '../../globalStyles';
import { useSubmit } from '../../hooks/useSubmit';
import { ROUTES } from '../../navigation/routes';
import { MAX_LENGTHS, requireEmail } from '../../utilities/validation';
import { Banner } from '../../widgets/Banner';
import { Button } from '../../widgets/Button';
import { TextField } from '../../widgets/form/TextField';
import { Text } from '../../widgets/Text';
import { PageFooter } from '../common/PageFooter';
import { ScrollContent } from '../common/ScrollContent';
import { Logo } from './Logo';

export const SignInPage = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const expiredEmail = useSelector(state => state.session.expiredEmail);
  const [requestCode] = useRequestCodeMutation();
  const form = useForm({ defaultValues: { email: expiredEmail ?? '' } });
  const formError = form.formState.errors.root?.message;

  const [submit, isSubmitting] = useSubmit(form, async values => {
    const email = values.email.trim().toLowerCase();
    await requestCode({ email, language: i18n.language }).unwrap();
    navigation.navigate(ROUTES.SIGN_IN_CODE, { email });
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.page}
    >
      <SafeAreaView style={styles.page}>
        <ScrollContent contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <Logo size={72} />
            <Text role="heading" variant="display">
              Pacewell
            </Text>
            <Text color="secondaryText" style={styles.tagline}>
              {t('signIn.tagline')}
            </Text>
          </View>
          {Boolean(expiredEmail) && (
            <Banner icon="information-outline" message={t('signIn.sessionExpired')} />
          )}
          <FormProvider {...form}>
            <TextField
              name="email"
              label={t('signIn.email')}
              hint={t('signIn.emailHint')}
              icon="email-outline"
              rules={requireEmail(t('common.invalidEmail'))}
              inputMode="email"
              autoCapitalize="none"
              autoComplete="email"
              autoCorrect={false}
              enterKeyHint="send"
              maxLength={MAX_LENGTHS.email}
              onSubmitEditing={() => submit()}
            />
          </FormProvider>
        </ScrollContent>
        <PageFooter>
          <View style={styles.footer}>
            {Boolean(formError) && <Banner tone="error" icon="alert-circle" message={formError} />}
            <Button
              label={t('signIn.sendCode')}
              isLoading={isSubmitting}
              onPress={() => submit()}
            />
          </View>
        </PageFooter>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { gap: spacing.lg, justifyContent: 'center', paddingHorizontal: spacing.xl },
  brand: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xl },
  tagline: { textAlign: 'center' },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});
