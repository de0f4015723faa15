import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import type { Schemas } from '../../shared/api/types';
import { createStyles } from '../../shared/theme';
import {
  describeActivity,
  formatActivityTime,
  isListAppearance,
  type Activity,
} from './activities';

type AccessGroup = Schemas['AccessGroup'];

const ACTION_ICONS: Record<Activity['action'], IconName> = {
  read: 'eye-outline',
  create: 'plus-circle-outline',
  update: 'pencil-outline',
  delete: 'minus-circle-outline',
  export: 'tray-arrow-down',
};

/** One person's day. The patient's own starts collapsed, so that other people stand out. */
export function AccessGroupCard({ group }: { group: AccessGroup }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = group.actorKind === 'self';
  const [isExpanded, setIsExpanded] = useState(!isOwn);

  return (
    <Card style={styles.card}>
      {isOwn ? (
        <ListRow
          icon="account-outline"
          tone="neutral"
          title={t('privacy.history.actors.self')}
          subtitle={
            isExpanded
              ? t('privacy.history.hideActivities')
              : t('privacy.history.showActivities', { count: group.activities.length })
          }
          accessory={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      ) : (
        <ActorRow group={group} />
      )}
      {isExpanded && (
        <Stack style={styles.activities}>
          <Divider />
          {group.activities.map((activity) => (
            <ActivityRow
              key={`${activity.resource}-${activity.action}-${activity.isRefused}`}
              activity={activity}
            />
          ))}
        </Stack>
      )}
    </Card>
  );
}

function ActorRow({ group: { actorKind, staffName, activities } }: { group: AccessGroup }) {
  const { t } = useTranslation();

  if (actorKind === 'doctor' || actorKind === 'coordinator') {
    const role = t(`common.roles.${actorKind}`);
    const hasOpenedRecord = activities.some((item) => !item.isRefused && !isListAppearance(item));
    return (
      <ListRow
        leading={<Avatar name={staffName ?? role} />}
        title={staffName ?? role}
        subtitle={hasOpenedRecord ? role : `${role} · ${t('privacy.history.listOnly')}`}
      />
    );
  }
  const isSystem = actorKind === 'system';
  return (
    <ListRow
      icon={isSystem ? 'cog-outline' : 'account-question-outline'}
      tone="neutral"
      title={t(`privacy.history.actors.${actorKind}`)}
      subtitle={isSystem ? t('privacy.history.systemRole') : t('privacy.history.listOnly')}
    />
  );
}

function ActivityRow({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const icon = isListAppearance(activity) ? 'format-list-bulleted' : ACTION_ICONS[activity.action];
  return (
    <Row accessible gap="md" align="flex-start">
      <Icon
        name={activity.isRefused ? 'cancel' : icon}
        size="sm"
        color={activity.isRefused ? 'warning' : 'textMuted'}
      />
      <Stack fill gap="xxs">
        <Text variant="label">{describeActivity(activity)}</Text>
        <Row wrap>
          <Text variant="caption" color="textMuted">
            {formatActivityTime(activity)}
          </Text>
          {activity.isRefused && (
            <StatusBadge tone="warning" label={t('privacy.history.refused')} />
          )}
        </Row>
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: 0, paddingVertical: spacing.xs },
  activities: { paddingBottom: spacing.md },
}));
