import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { receiveProfile } from '../../actions/sessionActions';
import { useCancelDeletionMutation } from '../../api/profileApi';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useNotify } from '../../hooks/useNotify';
import { useSignOut } from '../../hooks/useSignOut';
import { selectProfile } from '../../selectors/session';
import { ActionBar } from '../../widgets/ActionBar';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { Page } from '../common/Page';
import { ScrollContent } from '../common/ScrollContent';

/** The only page of a user who signs in between their deletion request and the erasure. */
export const DeletionPendingPage = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const { notify } = useNotify();
  const { email, erasureDueAt } = useSelector(selectProfile);
  const signOut = useSignOut();
  const [cancelDeletion] = useCancelDeletionMutation();

  const [handleCancel, isCancelling] = useAction(async () => {
    dispatch(receiveProfile(await cancelDeletion().unwrap()));
    notify(t('profile.pending.cancelled'));
  });

  const footer = (
    <ActionBar>
      <Button variant="outlined" label={t('signIn.signOut.action')} onPress={signOut} />
      <Button label={t('profile.pending.cancel')} isLoading={isCancelling} onPress={handleCancel} />
    </ActionBar>
  );

  return (
    <Page
      title={t('team.deletionPending')}
      subtitle={email}
      offlineMessage={t('errors.offline')}
      hasConnectionStatus={false}
      footer={footer}
    >
      <ScrollContent>
        <EmptyState
          illustration="locked"
          title={t('profile.pending.title')}
          message={t('profile.pending.message', { date: format.timestampDate(erasureDueAt) })}
        />
      </ScrollContent>
    </Page>
  );
};
