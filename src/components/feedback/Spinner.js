import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useTheme} from '@theme';

/** The view holds the label, which the native indicator would ignore. */
const Spinner = ({style}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={style}>
      <ActivityIndicator aria-hidden color={colors.accent} />
    </View>
  );
};
export default Spinner;
