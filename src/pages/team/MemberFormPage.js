import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { refreshProfile } from '../../actions/sessionActions';
import { useUpdateMemberMutation } from '../../api/teamApi';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMembership } from '../../hooks/useMembership';
import { useNotify } from '../../hooks/useNotify';
import { useSubmit } from '../../hooks/useSubmit';
import { Banner } from '../../widgets/Banner';
import { FormPage } from '../common/FormPage';
import { AccessFields, buildAccess } from './AccessFields';

/** Changes the role and scope of `route.params.member`. */
export const MemberFormPage = ({ navigation, route }) => {
  const { member } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { notify } = useNotify();
  const isSelf = useMembership().uid === member.uid;
  const [updateMember] = useUpdateMemberMutation();
  const form = useForm({
    defaultValues: { role: member.role, chainId: member.chainId ?? '', storeIds: member.storeIds },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const confirmStepDown = () =>
    confirm({
      title: t('team.stepDown.title'),
      message: t('team.stepDown.message'),
      confirmLabel: t('team.stepDown.confirm'),
      isDestructive: true,
    });

  const [submit, isSubmitting] = useSubmit(form, async values => {
    const isSteppingDown = isSelf && values.role !== member.role;
    if (isSteppingDown && !(await confirmStepDown())) return;
    await updateMember({ id: member.uid, ...buildAccess(values) }).unwrap();
    notify(t('team.edit.done'));
    markSaved();
    navigation.goBack();
    if (isSteppingDown) await dispatch(refreshProfile());
  });

  return (
    <FormPage
      form={form}
      title={t('team.edit.action')}
      subtitle={member.name}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <AccessFields member={member} />
      <Banner icon="information-outline" message={t('team.edit.notice')} />
    </FormPage>
  );
};
