import {useTranslation} from 'react-i18next';
import OptionSheet from '@components/sheets/OptionSheet';
import TemplateIcon from '@screens/approvals/TemplateIcon';
import {BLANK_PRESET_NAME, getPresetFieldLabels, PRESET_NAMES} from './presets';

const PresetSheet = props => {
  const {t} = useTranslation();
  const options = PRESET_NAMES.map(name => ({
    value: name,
    leading: <TemplateIcon name={name} />,
    label: t(`templates.presets.${name}.name`),
    description:
      name === BLANK_PRESET_NAME
        ? t('templates.presets.general.description')
        : getPresetFieldLabels(name).join(t('common.listSeparator')),
  }));
  return (
    <OptionSheet
      title={t('templates.newTemplate')}
      options={options}
      {...props}
    />
  );
};
export default PresetSheet;
