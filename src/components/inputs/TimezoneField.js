import Globe from 'lucide-react-native/icons/globe';
import {useTranslation} from 'react-i18next';
import Icon from '@components/primitives/Icon';
import TimezoneSheet from '@components/sheets/TimezoneSheet';
import {useSheet} from '@hooks/useSheet';
import {joinDetails} from '@utils/text';
import {describeTimezone} from '@utils/timezones';
import SelectField from './SelectField';

/** `value` is an IANA timezone name. Other props go to `SelectField`. */
const TimezoneField = ({value, onChange, ...fieldProps}) => {
  const {t} = useTranslation();
  const {sheetName, openSheet, closeSheet} = useSheet();
  const {city, offset} = describeTimezone(t, value);
  return (
    <>
      <SelectField
        label={t('timezones.label')}
        leading={<Icon icon={Globe} size={18} color="textMuted" />}
        text={joinDetails([city, offset])}
        onPress={() => openSheet('timezone')}
        {...fieldProps}
      />
      {sheetName === 'timezone' && (
        <TimezoneSheet value={value} onChange={onChange} onClose={closeSheet} />
      )}
    </>
  );
};
export default TimezoneField;
