import Languages from 'lucide-react-native/icons/languages';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {changeLocale} from '@api/accountApi';
import LinkButton from '@components/buttons/LinkButton';
import {selectLocale} from '@redux/slices/settingsSlice';

/** Switches to the other language, which it names in that language. */
const LanguageButton = ({style}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const otherLocale = useSelector(selectLocale) === 'zh' ? 'en' : 'zh';
  return (
    <LinkButton
      icon={Languages}
      label={t(`languages.${otherLocale}`)}
      onPress={() => dispatch(changeLocale(otherLocale))}
      style={style}
    />
  );
};
export default LanguageButton;
