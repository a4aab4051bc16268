import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AddUserScreen } from '../../screens/admin/AddUserScreen';
import { AdminScreen } from '../../screens/admin/AdminScreen';
import { BackupAlbumsScreen } from '../../screens/backup/BackupAlbumsScreen';
import { BackupFailuresScreen } from '../../screens/backup/BackupFailuresScreen';
import { CircleDetailScreen } from '../../screens/circles/CircleDetailScreen';
import { CircleInvitationScreen } from '../../screens/circles/CircleInvitationScreen';
import { CircleMembersScreen } from '../../screens/circles/CircleMembersScreen';
import { PostDetailScreen } from '../../screens/circles/posts/PostDetailScreen';
import { PostFilesScreen } from '../../screens/circles/posts/PostFilesScreen';
import { TrashScreen } from '../../screens/files/TrashScreen';
import { UploadsScreen } from '../../screens/files/UploadsScreen';
import { CorruptedFilesScreen } from '../../screens/integrity/CorruptedFilesScreen';
import { ChangePasswordScreen } from '../../screens/me/ChangePasswordScreen';
import { SessionsScreen } from '../../screens/me/SessionsScreen';
import { ShareLinksScreen } from '../../screens/share-links/ShareLinksScreen';
import { AudioPlayerScreen } from '../../screens/viewer/audio/AudioPlayerScreen';
import { ViewerScreen } from '../../screens/viewer/ViewerScreen';
import { HomeTabs } from '../HomeTabs';
import type { AccountStackParams } from '../route-params';

const Stack = createNativeStackNavigator<AccountStackParams>();

/** No screen uses a modal presentation, which on iOS would cover the sheets and the snackbar. */
export function AccountStack(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="Trash" component={TrashScreen} />
      <Stack.Screen name="Uploads" component={UploadsScreen} />
      <Stack.Screen name="CircleDetail" component={CircleDetailScreen} />
      <Stack.Screen name="CircleInvitation" component={CircleInvitationScreen} />
      <Stack.Screen name="CircleMembers" component={CircleMembersScreen} />
      <Stack.Screen name="PostDetail" component={PostDetailScreen} />
      <Stack.Screen name="PostFiles" component={PostFilesScreen} />
      <Stack.Screen name="Admin" component={AdminScreen} />
      <Stack.Screen name="CorruptedFiles" component={CorruptedFilesScreen} />
      <Stack.Screen name="BackupAlbums" component={BackupAlbumsScreen} />
      <Stack.Screen name="BackupFailures" component={BackupFailuresScreen} />
      <Stack.Screen name="AddUser" component={AddUserScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Sessions" component={SessionsScreen} />
      <Stack.Screen name="ShareLinks" component={ShareLinksScreen} />
      <Stack.Screen
        name="Viewer"
        component={ViewerScreen}
        options={{ animation: 'fade', fullScreenGestureEnabled: false }}
      />
      <Stack.Screen
        name="AudioPlayer"
        component={AudioPlayerScreen}
        options={{ animation: 'slide_from_bottom', fullScreenGestureEnabled: false }}
      />
    </Stack.Navigator>
  );
}
