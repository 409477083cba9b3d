import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import LinkButton from '@components/buttons/LinkButton';
import ProgressRow from '@components/lists/ProgressRow';
import AppText from '@components/primitives/AppText';
import Avatar from '@components/primitives/Avatar';
import OverviewCard from './OverviewCard';

const PAGE_SIZE = 12;

const WorkloadCounts = ({openCount, overdueCount}) => {
  const {t} = useTranslation();
  return (
    <>
      {t('projects.overview.openCount', {count: openCount})}
      {overdueCount > 0 && (
        <AppText variant="caption" color="red">
          {` · ${t('projects.overdueCount', {count: overdueCount})}`}
        </AppText>
      )}
    </>
  );
};

/**
 * `workload` is sorted by open tasks, most first.
 * @param {{workload: import('@api/generated/schema').MemberWorkload[]}} props
 */
const WorkloadCard = ({workload, onShowTasks}) => {
  const {t} = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <OverviewCard title={t('projects.overview.workload')}>
      <View>
        {workload.slice(0, rowCount).map(({user, ...counts}) => (
          <ProgressRow
            key={user.id}
            leading={<Avatar user={user} />}
            title={user.name}
            detail={<WorkloadCounts {...counts} />}
            percent={(100 * counts.openCount) / workload[0].openCount}
            color="accent"
            onPress={() => onShowTasks(user)}
          />
        ))}
        {workload.length > rowCount && (
          <LinkButton
            label={t('common.loadMore')}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </View>
    </OverviewCard>
  );
};
export default WorkloadCard;
