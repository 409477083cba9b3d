import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render} from '@testing-library/react-native';
import AppProviders from '@providers/AppProviders';
import {createFakeAdapters} from './createFakeAdapters';
import {createTestStore} from './createTestStore';

const Stack = createNativeStackNavigator();

/**
 * Renders a screen `component` with `params` inside the app's providers.
 * `screens` are further routes that it can navigate to.
 */
export const renderScreen = (
  component,
  {
    params,
    screens = [],
    user,
    locale,
    adapters = createFakeAdapters(),
    store = createTestStore({user, locale, adapters}),
  } = {},
) => {
  render(
    <AppProviders store={store} adapters={adapters}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen
            name="ScreenUnderTest"
            component={component}
            initialParams={params}
          />
          {screens.map(screen => (
            <Stack.Screen key={screen.name} {...screen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return {store, adapters};
};

export const renderWithProviders = (element, options) =>
  renderScreen(() => element, options);
