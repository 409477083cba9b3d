import {useDispatch, useSelector} from 'react-redux';
import QueryContent from '@components/layout/QueryContent';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {
  selectCheckInNoticeUserIds,
  settingsChanged,
} from '@redux/slices/settingsSlice';
import BlockedState from './checkIn/BlockedState';
import CheckInForm from './checkIn/CheckInForm';
import CheckInFrame from './checkIn/CheckInFrame';
import PrivacyNotice from './checkIn/PrivacyNotice';
import {useCheckInPermissions} from './checkIn/useCheckInPermissions';
import NoRuleState from './NoRuleState';
import {useAttendanceCardQuery} from './useAttendanceCardQuery';

const CheckInScreen = ({route}) => {
  const dispatch = useDispatch();
  const userId = useCurrentUser().id;
  const noticeUserIds = useSelector(selectCheckInNoticeUserIds);
  const hasReadNotice = noticeUserIds.includes(userId);
  const permission = useCheckInPermissions({canRequest: hasReadNotice});
  const cardQuery = useAttendanceCardQuery();

  const markNoticeRead = () =>
    dispatch(
      settingsChanged({checkInNoticeUserIds: [...noticeUserIds, userId]}),
    );

  if (!cardQuery.data?.rule) {
    return (
      <CheckInFrame>
        <QueryContent query={cardQuery}>{() => <NoRuleState />}</QueryContent>
      </CheckInFrame>
    );
  }
  if (permission.status === 'pending') {
    return <CheckInFrame />;
  }
  // Before the first request, `denied` means that the system has not asked yet.
  if (!hasReadNotice && ['granted', 'denied'].includes(permission.status)) {
    return <PrivacyNotice onContinue={markNoticeRead} />;
  }
  if (permission.errorCode) {
    return <BlockedState errorCode={permission.errorCode} />;
  }
  return <CheckInForm kind={route.params.kind} attendance={cardQuery.data} />;
};
export default CheckInScreen;
