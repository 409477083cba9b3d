import {useTranslation} from 'react-i18next';
import {useDateFormatter} from '@hooks/useDateFormatter';
import {countDaysBetween} from '@utils/dates';
import {joinDetails} from '@utils/text';
import {formatDecimal} from './decimals';

/** Returns `formatValue(type, value)` for text, number and date range fields. */
export const useValueFormatter = () => {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();

  const formatDateRange = ({start, end}) => {
    const dates = [...new Set([start, end])].map(formatDate).join(' – ');
    const count = countDaysBetween(start, end) + 1;
    return joinDetails([dates, t('approvals.dayCount', {count})]);
  };

  const formatters = {
    text: String,
    number: formatDecimal,
    dateRange: formatDateRange,
  };
  return (type, value) => formatters[type](value);
};
