import {useWindowDimensions} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {TabView} from 'react-native-tab-view';
import SyncBanners from '@components/feedback/SyncBanners';
import Screen from './Screen';
import UnderlineTabs from './UnderlineTabs';

/**
 * A screen with underlined tabs, each rendered by `renderTab(key)` when it is
 * first shown. Give its `Header` `hasBorder={false}`. Turn `isSwipeEnabled` off
 * when rows have a swipe of their own. `banner` sits under the tabs, and
 * `children` (a floating button, sheets) over the content.
 */
const TabbedScreen = ({
  tabs,
  activeKey,
  onChange,
  renderTab,
  isSwipeEnabled = true,
  banner,
  children,
  ...screenProps
}) => {
  const {width} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const renderTabBar = () => (
    <>
      <UnderlineTabs tabs={tabs} activeKey={activeKey} onChange={onChange} />
      <SyncBanners />
      {banner}
    </>
  );
  return (
    <Screen hasSyncBanners={false} {...screenProps}>
      <TabView
        lazy
        navigationState={{
          routes: tabs,
          index: tabs.findIndex(tab => tab.key === activeKey),
        }}
        onIndexChange={index => onChange(tabs[index].key)}
        renderScene={({route}) => renderTab(route.key)}
        renderTabBar={renderTabBar}
        initialLayout={{width}}
        swipeEnabled={isSwipeEnabled}
        animationEnabled={!isMotionReduced}
      />
      {children}
    </Screen>
  );
};
export default TabbedScreen;
