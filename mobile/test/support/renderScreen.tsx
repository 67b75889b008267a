import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import '../../src/i18n';
import { navigationRef } from '../../src/navigation';
import { startSignedInApi } from './apiHarness';

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;

/** Renders `Component` signed in, above Home. `routeNames` are the routes that it may open. */
export async function renderScreen(
  Component,
  { params = {}, routeNames = [], ...apiOptions } = {},
) {
  const harness = await startSignedInApi(apiOptions);
  await render(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: 'Home' }, { name: 'Subject', params }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Subject" component={Component} />
        {['Home', ...routeNames].map((name) => (
          <Stack.Screen key={name} name={name} component={BlankScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: harness.wrapper },
  );
  return harness;
}
