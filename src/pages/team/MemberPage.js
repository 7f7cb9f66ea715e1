import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { teamApi, useRemoveMemberMutation } from '../../api/teamApi';
import { colors } from '../../globalStyles';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { useNotify } from '../../hooks/useNotify';
import { useResource } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { Banner } from '../../widgets/Banner';
import { Card } from '../../widgets/Card';
import { Icon } from '../../widgets/Icon';
import { ListRow } from '../../widgets/ListRow';
import { PersonHeader } from '../../widgets/PersonHeader';
import { SectionHeader } from '../../widgets/SectionHeader';
import { Text } from '../../widgets/Text';
import { Page } from '../common/Page';
import { ResourceContent } from '../common/ScrollContent';
import { MessageMemberButton } from '../messages/MessageMemberButton';
import { AccessDetails } from './AccessDetails';
import { useContactLinks } from './useContactLinks';

const ContactCard = ({ member }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { callPhone, writeMail } = useContactLinks(member);
  const joinDate = format.timestampDate(member.createdAt);

  return (
    <Card isFlush>
      <PersonHeader name={member.name} subtitle={t('team.joined', { date: joinDate })} />
      <ListRow
        hasDivider
        role="link"
        leading={<Icon name="email-outline" />}
        title={member.email}
        onPress={writeMail}
      />
      {Boolean(member.phone) && (
        <ListRow
          hasDivider
          role="link"
          leading={<Icon name="phone-outline" />}
          title={member.phone}
          onPress={callPhone}
        />
      )}
    </Card>
  );
};

const RemoveCard = ({ member: { uid, name } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { notify } = useNotify();
  const [removeMember] = useRemoveMemberMutation();

  const [handleRemove] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('team.remove.title', { name }),
      message: t('team.remove.message'),
      confirmLabel: t('team.remove.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember(uid).unwrap();
    notify(t('team.remove.done', { name }));
    navigation.goBack();
  });

  return (
    <Card isFlush>
      <ListRow
        leading={<Icon name="account-remove-outline" color={colors.error} />}
        title={t('team.remove.action')}
        titleColor="error"
        hasChevron={false}
        onPress={handleRemove}
      />
    </Card>
  );
};

export const MemberPage = ({ navigation, route }) => {
  const { uid } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { canEditMembers } = usePermissions();
  const isSelf = useMembership().uid === uid;
  const resource = useResource(teamApi.endpoints.getMember, uid);
  const member = resource.data;

  return (
    <Page
      title={t('team.member')}
      resource={resource}
      footer={member?.canMessage && <MessageMemberButton uid={uid} />}
    >
      <ResourceContent resource={resource}>
        {({ erasureDueAt, role, canManage }) => (
          <>
            {Boolean(erasureDueAt) && (
              <Banner
                tone="warning"
                icon="delete-clock-outline"
                title={t('team.deletionPending')}
                message={t('team.deletionNotice', { date: format.timestampDate(erasureDueAt) })}
              />
            )}
            <ContactCard member={member} />
            <Card>
              <SectionHeader
                title={t('team.access')}
                actionLabel={canEditMembers && !erasureDueAt && t('team.edit.short')}
                onAction={() => navigation.navigate(ROUTES.MEMBER_FORM, { member })}
              />
              <AccessDetails access={member} />
              <Text variant="caption" color="secondaryText">
                {t(`team.roleDescriptions.${role}`)}
              </Text>
            </Card>
            {canManage && !isSelf && <RemoveCard member={member} />}
          </>
        )}
      </ResourceContent>
    </Page>
  );
};
