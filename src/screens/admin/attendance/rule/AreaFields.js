import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import FieldRow from '@components/inputs/FieldRow';
import SegmentedField from '@components/inputs/SegmentedField';
import TextField from '@components/inputs/TextField';
import {buildOptions} from '@utils/options';
import CurrentLocationButton from './CurrentLocationButton';
import {buildCoordinateValues} from './ruleFormValues';

// The numeric keypad of iOS has no minus sign.
const SIGNED_DECIMAL_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

const AreaFields = ({form}) => {
  const {t} = useTranslation();
  const sourceOptions = buildOptions(
    t,
    ['wgs84', 'gcj02'],
    'attendance.rule.sources',
  );

  const applyPosition = position =>
    form.setValues(
      values => ({...values, ...buildCoordinateValues(position)}),
      form.submitCount > 0,
    );

  return (
    <>
      <CurrentLocationButton onLocate={applyPosition} />
      <FieldRow>
        {['lat', 'lng'].map(axis => (
          <TextField
            key={axis}
            label={t(`attendance.rule.${axis}`)}
            keyboardType={SIGNED_DECIMAL_KEYBOARD}
            autoCorrect={false}
            {...form.bindField(axis)}
          />
        ))}
      </FieldRow>
      <SegmentedField
        label={t('attendance.rule.source')}
        hint={t('attendance.rule.sourceHint')}
        options={sourceOptions}
        {...form.bindField('coordinateSource')}
      />
      <TextField
        label={t('attendance.rule.radius')}
        hint={t('attendance.rule.radiusHint')}
        keyboardType="number-pad"
        {...form.bindField('radiusM')}
      />
    </>
  );
};
export default AreaFields;
