import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `isEnabled`, Back on the focused screen calls `onBack` and does not navigate. */
export const useAndroidBack = (isEnabled, onBack) => {
  const navigation = useNavigation();
  const handleBackPress = useEffectEvent(() => {
    if (!navigation.isFocused()) {
      return false;
    }
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
};
