import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Schemas } from '../../shared/api/types';
import { useTaskCountQuery, useTasksQuery } from '../../shared/hooks/tasks';
import { navigateToTab } from '../../shared/navigation';
import { useSession } from '../../shared/stores/session';
import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { TASK_PRESENTATIONS } from './taskTypes';

export function TasksScreen() {
  const { t } = useTranslation();
  const isDoctor = useSession().role === 'doctor';
  const tasksQuery = useTasksQuery();
  const countQuery = useTaskCountQuery();

  return (
    <Screen scrollable={false} header={<ScreenHeader title={t('tasks.title')} />}>
      <QueryBoundary query={tasksQuery}>
        {(tasks) => (
          <CardList
            items={tasks}
            keyExtractor={(task) => `${task.type}/${task.recordId}`}
            renderItem={(task) => <TaskRow task={task} />}
            getSectionTitle={(task) => t(`tasks.sections.${task.type}`)}
            pagination={tasksQuery}
            onRefresh={() => Promise.all([tasksQuery.refetch(), countQuery.refetch()])}
            footer={<NotificationPrompt />}
            empty={
              <EmptyState
                illustration="tasks"
                title={t('tasks.empty.title')}
                message={t(isDoctor ? 'tasks.empty.doctor' : 'tasks.empty.coordinator')}
                action={{
                  label: t('tasks.empty.action'),
                  variant: 'secondary',
                  onPress: () => navigateToTab('Inbox'),
                }}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function TaskRow({ task }: { task: Schemas['TaskResponse'] }) {
  const { t } = useTranslation();
  const { icon, formatTaskDate, openTask } = TASK_PRESENTATIONS[task.type];
  const detail = t(`tasks.details.${task.type}`, { date: formatTaskDate(task.at) });
  return (
    <ListRow
      icon={icon}
      title={task.patientName}
      subtitle={detail}
      aria-label={`${t(`tasks.sections.${task.type}`)}: ${task.patientName}, ${detail}`}
      onPress={() => openTask(task)}
    />
  );
}
