import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconButton from '@components/buttons/IconButton';
import Touchable from '@components/buttons/Touchable';
import AppText from '@components/primitives/AppText';

/** Arrows around a title. `unit` is 'day' or 'month'; `onStep` gets -1 or 1. */
const PeriodNavigator = ({
  title,
  unit,
  hasNext = true,
  onStep,
  onPressTitle,
}) => {
  const {t} = useTranslation();
  const titleText = (
    <AppText aria-live="polite" variant="heading" align="center">
      {title}
    </AppText>
  );
  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        size={20}
        label={t(`attendance.previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      {onPressTitle ? (
        <Touchable onPress={onPressTitle} style={styles.title}>
          {titleText}
        </Touchable>
      ) : (
        <View style={styles.title}>{titleText}</View>
      )}
      <IconButton
        icon={ChevronRight}
        size={20}
        label={t(`attendance.next.${unit}`)}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
};
export default PeriodNavigator;

const styles = StyleSheet.create({
  bar: {flexDirection: 'row'},
  title: {flex: 1, justifyContent: 'center'},
});
