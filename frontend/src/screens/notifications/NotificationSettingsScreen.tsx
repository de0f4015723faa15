import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { getErrorMessage } from '../../shared/api/errors';
import type { Schemas } from '../../shared/api/types';
import {
  useNotificationSettingsQuery,
  useToggleCategoryMutation,
} from '../../shared/hooks/notifications';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { useSession } from '../../shared/stores/session';
import { PermissionCard } from './PermissionCard';

type Category = Schemas['NotificationCategory'];

const ICON_BY_CATEGORY: Record<Category, IconName> = {
  messages: 'message-text-outline',
  appointments: 'calendar-blank-outline',
  updates: 'bullhorn-outline',
  billing: 'receipt-text-outline',
};
const STAFF_MESSAGES_ROW = ['messages', 'notifications.staffDescriptions.messages'] as const;

/** The categories that each role receives, with the keys of their descriptions. */
const ROWS_BY_ROLE = {
  patient: (['messages', 'appointments', 'updates', 'billing'] as const).map(
    (category) => [category, `notifications.patientDescriptions.${category}`] as const,
  ),
  doctor: [STAFF_MESSAGES_ROW, ['appointments', 'notifications.staffDescriptions.appointments']],
  coordinator: [STAFF_MESSAGES_ROW],
} as const;

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const rows = ROWS_BY_ROLE[useSession().role];
  const settingsQuery = useNotificationSettingsQuery();
  const isOnline = useIsOnline();

  return (
    <Screen header={<ScreenHeader variant="back" title={t('notifications.title')} />}>
      <PermissionCard />
      <QueryBoundary query={settingsQuery}>
        {({ disabledCategories }) => (
          <>
            <SectionHeading size="small" title={t('notifications.categoriesTitle')} />
            <RowGroup>
              {rows.map(([category, descriptionKey]) => (
                <CategoryRow
                  key={category}
                  category={category}
                  description={t(descriptionKey)}
                  isEnabled={!disabledCategories.includes(category)}
                  disabled={!isOnline}
                />
              ))}
            </RowGroup>
            <Text variant="label" color="textMuted">
              {t(isOnline ? 'notifications.footnote' : 'notifications.offlineFootnote')}
            </Text>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

interface CategoryRowProps {
  category: Category;
  description: string;
  isEnabled: boolean;
  disabled: boolean;
}

function CategoryRow({ category, description, isEnabled, disabled }: CategoryRowProps) {
  const { t } = useTranslation();
  const mutation = useToggleCategoryMutation(category);
  return (
    <SwitchRow
      icon={ICON_BY_CATEGORY[category]}
      title={t(`notifications.categories.${category}`)}
      subtitle={description}
      value={mutation.isPending ? mutation.variables : isEnabled}
      disabled={disabled}
      onChange={(value) =>
        mutation.mutate(value, { onError: (error) => showToast(getErrorMessage(error), 'error') })
      }
    />
  );
}
