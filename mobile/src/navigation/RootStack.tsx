import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useProfileQuery } from '../api/queries/profile';
import { DeletionPendingScreen } from '../screens/Profile/DeletionPendingScreen';
import { ProfileSetupScreen } from '../screens/Profile/ProfileSetupScreen';
import { useSessionStore } from '../stores/sessionStore';
import { HomeDrawer } from './HomeDrawer';
import { accountScreens } from './screens/accountScreens';
import { bookingScreens } from './screens/bookingScreens';
import { catalogScreens } from './screens/catalogScreens';
import { orderScreens } from './screens/orderScreens';
import { paymentScreens } from './screens/paymentScreens';
import { signInScreens } from './screens/signInScreens';
import type { RootStackParamList, ScreenProps } from './types';

type RouteName = keyof RootStackParamList;
type ScreenMap = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREENS_BY_ACCOUNT_STATE = {
  signedOut: signInScreens,
  deletionPending: { DeletionPending: DeletionPendingScreen },
  profileIncomplete: { ProfileSetup: ProfileSetupScreen },
  active: {
    Home: HomeDrawer,
    ...accountScreens,
    ...bookingScreens,
    ...catalogScreens,
    ...orderScreens,
    ...paymentScreens,
  },
} satisfies Record<string, ScreenMap>;

function useAccountState() {
  const status = useSessionStore((state) => state.status);
  const { data: user } = useProfileQuery();
  if (status !== 'signedIn') return 'signedOut';
  if (user?.deletedRequestedAt) return 'deletionPending';
  return user?.name === '' ? 'profileIncomplete' : 'active';
}

function renderScreen<Name extends RouteName>(name: Name, screens: ScreenMap) {
  const component: ComponentType<ScreenProps<Name>> | undefined = screens[name];
  return component && <Stack.Screen key={name} name={name} component={component} />;
}

/** A change of account state replaces the routes and discards the history. */
export function RootStack(): ReactElement {
  const accountState = useAccountState();
  const screens = SCREENS_BY_ACCOUNT_STATE[accountState];
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Group navigationKey={accountState}>
        {(Object.keys(screens) as RouteName[]).map((name) => renderScreen(name, screens))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
