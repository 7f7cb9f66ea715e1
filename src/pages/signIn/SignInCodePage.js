import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { completeSignIn, getForeignWrites } from '../../actions/sessionActions';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../api/authApi';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useNotify } from '../../hooks/useNotify';
import { useSubmit } from '../../hooks/useSubmit';
import { Button } from '../../widgets/Button';
import { TextField } from '../../widgets/form/TextField';
import { Instruction } from '../../widgets/Instruction';
import { Text } from '../../widgets/Text';
import { FormPage } from '../common/FormPage';

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

// A pasted code can hold spaces or the words around it.
const extractCode = text => text.replace(/\D/g, '').slice(0, CODE_LENGTH);

const ResendButton = ({ email, onResent }) => {
  const { t, i18n } = useTranslation();
  const { notify } = useNotify();
  const [requestCode] = useRequestCodeMutation();
  const [seconds, setSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const timer = seconds > 0 && setTimeout(() => setSeconds(seconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [seconds]);

  const [resend, isResending] = useAction(async () => {
    await requestCode({ email, language: i18n.language }).unwrap();
    setSeconds(RESEND_DELAY_SECONDS);
    notify(t('signIn.code.resent'));
    onResent();
  });

  return seconds > 0 ? (
    <Instruction>{t('signIn.code.resendIn', { seconds })}</Instruction>
  ) : (
    <Button
      variant="text"
      label={t('signIn.code.resend')}
      isLoading={isResending}
      onPress={resend}
    />
  );
};

export const SignInCodePage = ({ navigation, route }) => {
  const { email } = route.params;
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [verifyCode] = useVerifyCodeMutation();
  const form = useForm({ defaultValues: { code: '' }, reValidateMode: 'onSubmit' });

  const confirmQueueDeletion = count =>
    confirm({
      title: t('signIn.foreignWrites.title'),
      message: t('signIn.foreignWrites.message', { count }),
      confirmLabel: t('signIn.foreignWrites.confirm'),
      isDestructive: true,
    });

  const [submit, isSubmitting] = useSubmit(form, async ({ code }) => {
    const data = await verifyCode({ email, code, language: i18n.language }).unwrap();
    const count = dispatch(getForeignWrites(data.profile.id)).length;
    if (count === 0 || (await confirmQueueDeletion(count))) await dispatch(completeSignIn(data));
    else navigation.goBack();
  });

  return (
    <FormPage
      form={form}
      title={t('signIn.code.title')}
      isForm={false}
      hasConnectionStatus={false}
      offlineMessage={undefined}
      submitLabel={t('signIn.code.submit')}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <Text color="secondaryText">{t('signIn.code.instructions', { email })}</Text>
      <TextField
        name="code"
        label={t('signIn.code.label')}
        rules={{
          validate: code => code.length === CODE_LENGTH || t('signIn.code.incomplete'),
          onChange: ({ target }) =>
            target.value.length === CODE_LENGTH ? submit() : form.clearErrors(),
        }}
        normalize={extractCode}
        isLarge
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
      <ResendButton email={email} onResent={() => form.reset()} />
    </FormPage>
  );
};

const styles = StyleSheet.create({
  code: { letterSpacing: 10, textAlign: 'center' },
});
