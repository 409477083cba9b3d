import {useNavigation} from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import LinkButton from '@components/buttons/LinkButton';
import CardGroup from '@components/cards/CardGroup';
import TaskRow from '@components/cards/TaskRow';
import Section from '@components/lists/Section';
import {useDateFormatter} from '@hooks/useDateFormatter';
import {ROUTES} from '@navigation/routeNames';
import EmptySectionCard from './EmptySectionCard';
import {useTasksDueToday} from './useTasksDueToday';

/** @param {{workbench: import('@api/generated/schema').Workbench}} props */
const DueTodaySection = ({
  workbench: {tasksDueToday, hasMoreTasksDueToday},
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {today} = useDateFormatter();
  const tasks = useTasksDueToday(tasksDueToday);
  const openMyTasks = () =>
    navigation.navigate(ROUTES.tasks, {segment: 'mine'});

  return (
    <Section
      title={t('workbench.dueToday.title')}
      action={{label: t('workbench.dueToday.all'), onPress: openMyTasks}}>
      {tasks.length === 0 ? (
        <EmptySectionCard
          icon={CalendarCheck}
          variant="green"
          title={t('workbench.dueToday.emptyTitle')}
          message={t('workbench.dueToday.emptyMessage')}
          action={{
            label: t('workbench.dueToday.create'),
            icon: Plus,
            onPress: () =>
              navigation.navigate(ROUTES.taskEditor, {dueDate: today}),
          }}
        />
      ) : (
        <CardGroup>
          {tasks.map(task => (
            <TaskRow
              key={task.id}
              task={task}
              showsProject
              // Offline, the stored response can be from an earlier day.
              showsDueDate={task.dueDate !== today}
            />
          ))}
          {hasMoreTasksDueToday && (
            <LinkButton
              label={t('workbench.dueToday.more')}
              onPress={openMyTasks}
            />
          )}
        </CardGroup>
      )}
    </Section>
  );
};
export default DueTodaySection;
