import {useTranslation} from 'react-i18next';
import {attendanceApi} from '@api/attendanceApi';
import {useCachedQuery} from '@hooks/useCachedQuery';

/** Returns "3 working days" for `dateRange`, or undefined while it is unknown. */
export const useWorkdayLabel = dateRange => {
  const {t} = useTranslation();
  const {data} = useCachedQuery(
    attendanceApi.endpoints.getWorkdayCount,
    {startDate: dateRange?.start, endDate: dateRange?.end},
    {skip: !dateRange},
  );
  return data && t('approvals.workdayCount', {count: data.workdayCount});
};
