import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'zustand';
import { useServices } from '../../providers/AppContext';
import { EntryQueryProvider } from '../../providers/EntryQueryProvider';
import { DeviceDiscoveryScreen } from '../../screens/setup/DeviceDiscoveryScreen';
import { OwnerSetupScreen } from '../../screens/setup/OwnerSetupScreen';
import { WelcomeScreen } from '../../screens/setup/WelcomeScreen';
import { SignInScreen } from '../../screens/sign-in/SignInScreen';
import type { EntryStackParams } from '../route-params';

const Stack = createNativeStackNavigator<EntryStackParams>();

export function EntryStack(): React.JSX.Element {
  const hasLastDevice = useStore(useServices().session.store, state => state.lastDevice !== null);
  return (
    <EntryQueryProvider>
      <Stack.Navigator
        initialRouteName={hasLastDevice ? 'SignIn' : 'Welcome'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="DeviceDiscovery" component={DeviceDiscoveryScreen} />
        <Stack.Screen name="OwnerSetup" component={OwnerSetupScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </EntryQueryProvider>
  );
}
