import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {changeLocale} from '@api/accountApi';
import ListRow from '@components/lists/ListRow';
import IconTile from '@components/primitives/IconTile';
import OptionSheet from '@components/sheets/OptionSheet';
import {LOCALES} from '@constants/locales';
import {useSheet} from '@hooks/useSheet';
import {
  selectAppearance,
  selectLocale,
  settingsChanged,
} from '@redux/slices/settingsSlice';
import {buildOptions} from '@utils/options';

const APPEARANCES = ['system', 'light', 'dark'];

const PreferenceMenuRow = ({leading, title, options, value, onChange}) => {
  const {sheetName, openSheet, closeSheet} = useSheet();
  return (
    <>
      <ListRow
        leading={leading}
        title={title}
        value={options.find(option => option.value === value).label}
        onPress={() => openSheet('options')}
      />
      {sheetName === 'options' && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export const LanguageMenuRow = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const locale = useSelector(selectLocale);
  return (
    <PreferenceMenuRow
      leading={<IconTile icon={Languages} />}
      title={t('me.language')}
      options={buildOptions(t, LOCALES, 'languages')}
      value={locale}
      onChange={value => dispatch(changeLocale(value))}
    />
  );
};

export const AppearanceMenuRow = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  return (
    <PreferenceMenuRow
      leading={<IconTile icon={Moon} variant="violet" />}
      title={t('me.appearance')}
      options={buildOptions(t, APPEARANCES, 'me.appearances')}
      value={appearance}
      onChange={value => dispatch(settingsChanged({appearance: value}))}
    />
  );
};
