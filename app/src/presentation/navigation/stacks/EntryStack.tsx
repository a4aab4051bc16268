import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DeviceDiscoveryScreen } from '../../screens/setup/DeviceDiscoveryScreen';
import { OwnerSetupScreen } from '../../screens/setup/OwnerSetupScreen';
import { WelcomeScreen } from '../../screens/setup/WelcomeScreen';
import type { EntryStackParams } from '../route-params';

const Stack = createNativeStackNavigator<EntryStackParams>();

export function EntryStack(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="DeviceDiscovery" component={DeviceDiscoveryScreen} />
      <Stack.Screen name="OwnerSetup" component={OwnerSetupScreen} />
    </Stack.Navigator>
  );
}
