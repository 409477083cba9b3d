import {useCurrentTime} from '@hooks/useCurrentTime';

/** @param {import('@api/generated/schema').RequestResponse} request */
export const useIsReminderRateLimited = ({nextReminderAt}) => {
  const currentTime = useCurrentTime();
  return nextReminderAt !== null && currentTime < Date.parse(nextReminderAt);
};
