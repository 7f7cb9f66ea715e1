import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { enqueueStatusChange } from '../../actions/taskActions';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useNotify } from '../../hooks/useNotify';
import { ROUTES } from '../../navigation/routes';
import { isTaskDone } from './dueDates';

/**
 * Returns the actions that the server allows this user on `task` in its displayed status:
 * `buttons` as `Button` props, and `menuActions` for an `OverflowMenu`.
 */
export const useTaskActions = task => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { notify } = useNotify();

  const [changeStatus] = useAction(async status => {
    await dispatch(enqueueStatusChange(task, { status }));
    notify(t(`tasks.writes.${status}`));
  });

  if (!task || isTaskDone(task)) return { buttons: [], menuActions: [] };

  const openForm = routeName => () => navigation.navigate(routeName, { task });
  const canSetStatus = status => task.allowedTransitions[task.status]?.includes(status);
  const cancelTask = async () => {
    const isConfirmed = await confirm({
      title: t('tasks.cancel.title'),
      message: t('tasks.cancel.message'),
      confirmLabel: t('tasks.cancel.action'),
      cancelLabel: t('tasks.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await changeStatus('cancelled');
  };

  const buttons = [
    canSetStatus('in_progress') && {
      label: t(task.status === 'rejected' ? 'tasks.restart' : 'tasks.start'),
      icon: 'play',
      onPress: () => changeStatus('in_progress'),
    },
    canSetStatus('submitted') && {
      label: t(task.proofRequired ? 'tasks.proof.open' : 'tasks.proof.openOptional'),
      icon: task.proofRequired ? 'camera-outline' : 'send-outline',
      onPress: openForm(ROUTES.SUBMIT_PROOF),
    },
    canSetStatus('rejected') && {
      label: t('tasks.reject.open'),
      variant: 'outlined',
      onPress: openForm(ROUTES.REJECT_TASK),
    },
    canSetStatus('approved') && {
      label: t('tasks.approve'),
      icon: 'check',
      onPress: () => changeStatus('approved'),
    },
  ].filter(Boolean);

  const menuActions = [
    task.canEdit && {
      label: t('tasks.form.edit'),
      icon: 'pencil-outline',
      onPress: openForm(ROUTES.EDIT_TASK),
    },
    task.canReassign && {
      label: t('tasks.reassign.action'),
      icon: 'account-switch-outline',
      onPress: openForm(ROUTES.REASSIGN_TASK),
    },
    canSetStatus('cancelled') && {
      label: t('tasks.cancel.action'),
      icon: 'cancel',
      isDestructive: true,
      onPress: cancelTask,
    },
  ];

  return { buttons, menuActions };
};
