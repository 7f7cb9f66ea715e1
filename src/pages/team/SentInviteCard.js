import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRevokeInviteMutation } from '../../api/teamApi';
import { spacing } from '../../globalStyles';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { usePermissions } from '../../hooks/useMembership';
import { useNotify } from '../../hooks/useNotify';
import { Button } from '../../widgets/Button';
import { InviteCard } from './InviteCard';

export const SentInviteCard = ({ invite }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { notify } = useNotify();
  const { grantableRoles } = usePermissions();
  const [revokeInvite, { isLoading }] = useRevokeInviteMutation();

  const [handleRevoke] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('team.revoke.title'),
      message: t('team.revoke.message', { email: invite.email }),
      confirmLabel: t('team.revoke.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeInvite(invite.id).unwrap();
    notify(t('team.revoke.done'));
  });

  return (
    <InviteCard invite={invite} title={invite.email} icon="email-outline">
      {grantableRoles.includes(invite.role) && (
        <Button
          variant="text"
          style={styles.revoke}
          isDestructive
          label={t('team.revoke.action')}
          isLoading={isLoading}
          onPress={handleRevoke}
        />
      )}
    </InviteCard>
  );
};

const styles = StyleSheet.create({
  // Aligns the label with the card's text, and keeps the full touch target.
  revoke: { alignSelf: 'flex-end', margin: -spacing.md },
});
