import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import Chip from '@components/buttons/Chip';
import ChipGroup from '@components/buttons/ChipGroup';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useSheet} from '@hooks/useSheet';
import TaskFilterSheet from './TaskFilterSheet';
import {countFilters} from './taskFilters';

/**
 * Quick filters, and a removable chip for each other active filter.
 * @param {{project: import('@api/generated/schema').ProjectResponse}} props
 */
const ProjectFilterChips = ({project, filters, onChange}) => {
  const {t} = useTranslation();
  const userId = useCurrentUser().id;
  const {sheetName, openSheet, closeSheet} = useSheet();
  const isAssignedToMe = filters.assigneeId === userId;
  const isOverdue = filters.due === 'overdue';
  const setFilter = (name, value) => onChange({...filters, [name]: value});

  const otherFilters = Object.entries({
    assigneeId:
      !isAssignedToMe &&
      project.members.find(({id}) => id === filters.assigneeId)?.name,
    priority: filters.priority && t(`tasks.priorities.${filters.priority}`),
    due: filters.due && !isOverdue && t(`tasks.filters.due.${filters.due}`),
  }).filter(([, label]) => label);

  return (
    <>
      <ChipGroup isScrollable>
        <Chip
          label={t('common.all')}
          isSelected={countFilters(filters) === 0}
          onPress={() => onChange({sort: filters.sort})}
        />
        <Chip
          label={t('tasks.filters.mine')}
          isSelected={isAssignedToMe}
          onPress={() =>
            setFilter('assigneeId', isAssignedToMe ? undefined : userId)
          }
        />
        <Chip
          label={[t('tasks.filters.due.overdue'), project.overdueCount]
            .filter(Boolean)
            .join(' ')}
          isSelected={isOverdue}
          onPress={() => setFilter('due', isOverdue ? undefined : 'overdue')}
        />
        <Chip
          icon={ListFilter}
          label={t('common.filter')}
          isSelected={otherFilters.length > 0}
          onPress={() => openSheet('filters')}
        />
      </ChipGroup>
      <ChipGroup>
        {otherFilters.map(([name, label]) => (
          <Chip
            key={name}
            isSelected
            label={label}
            aria-label={t('tasks.filters.remove', {label})}
            trailingIcon={X}
            onPress={() => setFilter(name, undefined)}
          />
        ))}
      </ChipGroup>
      {sheetName === 'filters' && (
        <TaskFilterSheet
          filters={filters}
          people={project.members}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
export default ProjectFilterChips;
