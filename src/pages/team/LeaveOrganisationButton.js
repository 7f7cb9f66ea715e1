import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { receiveProfile } from '../../actions/sessionActions';
import { useLeaveOrganisationMutation } from '../../api/profileApi';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { Button } from '../../widgets/Button';

export const LeaveOrganisationButton = ({ organisation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [leaveOrganisation, { isLoading }] = useLeaveOrganisationMutation();

  const [handleLeave] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('team.leave.title', { organisation: organisation.name }),
      message: t('team.leave.message'),
      confirmLabel: t('team.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(receiveProfile(await leaveOrganisation().unwrap()));
  });

  return (
    <Button
      variant="outlined"
      isDestructive
      label={t('team.leave.action')}
      isLoading={isLoading}
      onPress={handleLeave}
    />
  );
};
