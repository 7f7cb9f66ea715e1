import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { requestDeletion } from '../../actions/sessionActions';
import { profileApi } from '../../api/profileApi';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { useContactOptions } from '../../hooks/useOptions';
import { useResource } from '../../hooks/useResource';
import { useSubmit } from '../../hooks/useSubmit';
import { notificationAdded } from '../../reducers/notificationReducer';
import { selectUnsentWrites } from '../../selectors/writeQueue';
import { ROLES } from '../../utilities/permissions';
import { Avatar } from '../../widgets/Avatar';
import { Banner } from '../../widgets/Banner';
import { Card } from '../../widgets/Card';
import { ListRow } from '../../widgets/ListRow';
import { FormPage } from '../common/FormPage';
import { Page } from '../common/Page';
import { ResourceSelectField } from '../common/ResourceSelectField';
import { ResourceContent } from '../common/ScrollContent';

const CONSEQUENCES = [
  { key: 'signedOut', icon: 'logout', tone: 'neutral' },
  { key: 'erased', icon: 'delete-outline', tone: 'error' },
  { key: 'kept', icon: 'archive-outline', tone: 'info' },
  { key: 'cancellable', icon: 'undo-variant', tone: 'success' },
];

const SuccessorField = () => {
  const { t } = useTranslation();
  return (
    <ResourceSelectField
      name="successorUid"
      label={t('profile.deletion.successor')}
      icon="shield-account-outline"
      resource={useContactOptions({ role: ROLES.REP })}
      rules={{ required: t('profile.deletion.successorRequired') }}
    />
  );
};

const DeletionForm = ({ preview }) => {
  const { erasureDueAt, isLastManager, needsSuccessor } = preview.data;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const date = useFormat().timestampDate(erasureDueAt);
  const unsentCount = useSelector(selectUnsentWrites).length;
  const form = useForm({ defaultValues: { successorUid: null } });

  const [submit, isSubmitting] = useSubmit(form, async ({ successorUid }) => {
    const consequence = t('profile.deletion.confirmMessage', { date });
    const warning = unsentCount > 0 ? t('signIn.signOut.unsent', { count: unsentCount }) : '';
    const isConfirmed = await confirm({
      title: t('profile.deletion.confirmTitle'),
      message: `${consequence}\n\n${warning}`.trim(),
      confirmLabel: t('profile.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const error = await dispatch(requestDeletion(successorUid));
    if (error) throw error;
    dispatch(notificationAdded({ key: 'profile.deletion.done', values: { date } }));
  });

  return (
    <FormPage
      form={form}
      resource={preview}
      title={t('profile.deletion.title')}
      hasConnectionStatus={false}
      submitLabel={t('profile.deletion.action')}
      isDestructive
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      {isLastManager && (
        <Banner
          tone="warning"
          icon="alert"
          title={t('profile.deletion.lastManager')}
          message={t(`profile.deletion.${needsSuccessor ? 'chooseSuccessor' : 'noSuccessor'}`)}
        />
      )}
      {needsSuccessor && <SuccessorField />}
      <Card isFlush>
        {CONSEQUENCES.map(({ key, icon, tone }, index) => (
          <ListRow
            key={key}
            hasDivider={index > 0}
            leading={<Avatar icon={icon} tone={tone} />}
            title={t(`profile.deletion.${key}.title`, { date })}
            subtitle={t(`profile.deletion.${key}.message`)}
          />
        ))}
      </Card>
    </FormPage>
  );
};

export const DeletionPage = () => {
  const { t } = useTranslation();
  const preview = useResource(profileApi.endpoints.previewDeletion);
  if (preview.data) return <DeletionForm preview={preview} />;

  return (
    <Page isForm title={t('profile.deletion.title')} hasConnectionStatus={false}>
      <ResourceContent resource={preview} skeleton="rows" />
    </Page>
  );
};
