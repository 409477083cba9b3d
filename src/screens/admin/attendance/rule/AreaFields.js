import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import Field from '@components/inputs/Field';
import SegmentedControl from '@components/inputs/SegmentedControl';
import TextField from '@components/inputs/TextField';
import CurrentLocationButton from './CurrentLocationButton';
import FieldRow from './FieldRow';
import {buildCoordinateValues} from './ruleFormValues';

// The numeric keypad of iOS has no minus sign.
const SIGNED_DECIMAL_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

const AreaFields = ({form}) => {
  const {t} = useTranslation();
  const sourceLabel = t('attendance.rule.source');
  const sourceOptions = ['wgs84', 'gcj02'].map(value => ({
    value,
    label: t(`attendance.rule.sources.${value}`),
  }));

  const applyPosition = position =>
    form.setValues(
      values => ({...values, ...buildCoordinateValues(position)}),
      form.submitCount > 0,
    );

  return (
    <>
      <CurrentLocationButton onLocate={applyPosition} />
      <FieldRow
        names={['lat', 'lng']}
        renderField={axis => (
          <TextField
            label={t(`attendance.rule.${axis}`)}
            keyboardType={SIGNED_DECIMAL_KEYBOARD}
            autoCorrect={false}
            {...form.bindField(axis)}
          />
        )}
      />
      <Field label={sourceLabel} hint={t('attendance.rule.sourceHint')}>
        <SegmentedControl
          label={sourceLabel}
          options={sourceOptions}
          {...form.bindField('coordinateSource')}
        />
      </Field>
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
