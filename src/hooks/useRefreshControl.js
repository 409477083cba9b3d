import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from '@theme';

/** Returns a scroll view's `refreshControl`; undefined without `onRefresh`. */
export const useRefreshControl = onRefresh => {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  const refreshContent = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      colors={[colors.accent]}
      tintColor={colors.textMuted}
      progressBackgroundColor={colors.surface}
    />
  );
};
