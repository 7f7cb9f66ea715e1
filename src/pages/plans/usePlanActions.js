import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useChangePlanStatusMutation, useDeletePlanMutation } from '../../api/planApi';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { useNotify } from '../../hooks/useNotify';
import { ROUTES } from '../../navigation/routes';

const useQuestion = () => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (action, options) =>
    confirm({
      title: t(`plans.${action}.title`),
      message: t(`plans.${action}.message`),
      confirmLabel: t(`plans.${action}.confirm`),
      ...options,
    });
};

/** Returns the functions that change a plan's status. Each rejects with the server's error. */
export const usePlanStatusChanges = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const askQuestion = useQuestion();
  const { notify } = useNotify();
  const [changePlanStatus] = useChangePlanStatusMutation();
  const setStatus = (id, status) => changePlanStatus({ id, status }).unwrap();

  const reopenPlan = async (id, questionOptions) => {
    if (!(await askQuestion('reopen', questionOptions))) return;
    const { closeDate } = await setStatus(id, 'active');
    notify(t('plans.reopen.done', { date: format.date(closeDate, 'long') }));
  };

  return {
    reopenPlan,
    publishPlan: async id => {
      const { status } = await setStatus(id, 'active');
      notify(t('plans.publish.done'));
      if (status !== 'closed') return;
      await reopenPlan(id, {
        title: t('plans.reopen.endedTitle'),
        cancelLabel: t('plans.reopen.keepClosed'),
      });
    },
    closePlan: async id => {
      if (!(await askQuestion('close', { isDestructive: true }))) return;
      await setStatus(id, 'closed');
      notify(t('plans.close.done'));
    },
  };
};

/** Returns a manager's actions on `plan` by name, each as the props of a button or menu row. */
export const usePlanActions = plan => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askQuestion = useQuestion();
  const { notify } = useNotify();
  const { publishPlan, closePlan, reopenPlan } = usePlanStatusChanges();
  const [deletePlan] = useDeletePlanMutation();

  const [publish, isPublishing] = useAction(() => publishPlan(plan.id));
  const [reopen, isReopening] = useAction(() => reopenPlan(plan.id));
  const [close] = useAction(() => closePlan(plan.id));
  const [deleteDraft] = useAction(async () => {
    if (!(await askQuestion('delete', { isDestructive: true }))) return;
    await deletePlan(plan.id).unwrap();
    notify(t('plans.delete.done'));
    navigation.goBack();
  });

  const buildAction = (name, icon, onPress, options) => ({
    label: t(`plans.${name}.action`),
    icon,
    onPress,
    ...options,
  });
  const openForm = params => () => navigation.navigate(ROUTES.PLAN_FORM, params);

  return {
    edit: buildAction('edit', 'pencil-outline', openForm({ plan })),
    copy: buildAction('copy', 'content-copy', openForm({ sourcePlan: plan })),
    publish: buildAction('publish', 'send-outline', publish, { isLoading: isPublishing }),
    reopen: buildAction('reopen', 'lock-open-outline', reopen, { isLoading: isReopening }),
    close: buildAction('close', 'lock-outline', close, { isDestructive: true }),
    delete: buildAction('delete', 'trash-can-outline', deleteDraft, { isDestructive: true }),
  };
};
