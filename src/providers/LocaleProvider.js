import {useEffect, useLayoutEffect, useMemo, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {revalidateQueries} from '@api/api';
import {useCurrentTime} from '@hooks/useCurrentTime';
import {DateFormatterContext} from '@hooks/useDateFormatter';
import {selectTimezone} from '@redux/slices/sessionSlice';
import {selectLocale} from '@redux/slices/settingsSlice';
import {i18n} from '@translations/i18n';
import {createDateFormatter} from '@utils/dateFormatter';
import {getDateInTimezone} from '@utils/dates';

/** Responses hold values that depend on the date, such as `isOverdue`. */
const useRevalidationOnDateChange = today => {
  const dispatch = useDispatch();
  const previousDate = useRef(today);
  useEffect(() => {
    if (previousDate.current !== today) {
      previousDate.current = today;
      dispatch(revalidateQueries());
    }
  }, [dispatch, today]);
};

/** Applies the language setting, and provides dates in the company's timezone. */
const LocaleProvider = ({children}) => {
  const locale = useSelector(selectLocale);
  const timezone = useSelector(selectTimezone);
  const today = getDateInTimezone(useCurrentTime(), timezone);
  useRevalidationOnDateChange(today);

  useLayoutEffect(() => {
    if (i18n.language !== locale) {
      i18n.changeLanguage(locale);
    }
  }, [locale]);

  const dateFormatter = useMemo(
    () =>
      createDateFormatter({t: i18n.getFixedT(locale), locale, timezone, today}),
    [locale, timezone, today],
  );
  return (
    <DateFormatterContext value={dateFormatter}>
      {children}
    </DateFormatterContext>
  );
};
export default LocaleProvider;
