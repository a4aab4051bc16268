import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FilesScreen } from '../../screens/files/FilesScreen';
import type { FilesStackParams } from '../route-params';

const Stack = createNativeStackNavigator<FilesStackParams>();

/** Each directory is a screen, which gives it the platform's back gesture and its scroll offset. */
export function FilesStack(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Directory" component={FilesScreen} getId={({ params }) => params?.id} />
    </Stack.Navigator>
  );
}
