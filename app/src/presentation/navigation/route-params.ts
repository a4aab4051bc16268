import type { FileAncestor } from '@homestow/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DeviceProfile } from '../../domain/device-profile';

export type EntryStackParams = {
  Welcome: undefined;
  DeviceDiscovery: undefined;
  OwnerSetup: { device: DeviceProfile };
  /** Without `device`, the screen offers the last-used drive. */
  SignIn: { device: DeviceProfile } | undefined;
};

export type FilesStackParams = {
  /** Undefined is the root directory. */
  Directory: FileAncestor | undefined;
};

export type HomeTabParams = {
  Files: NavigatorScreenParams<FilesStackParams> | undefined;
  Photos: undefined;
  Circles: undefined;
  Backup: undefined;
  Me: undefined;
};

export type AccountStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  Admin: undefined;
  CorruptedFiles: undefined;
  BackupAlbums: undefined;
  BackupFailures: undefined;
  AddUser: undefined;
  ChangePassword: undefined;
  CircleDetail: { circleId: string };
  CircleInvitation: { circleId: string };
  CircleMembers: { circleId: string };
  PostDetail: { circleId: string; postId: string };
  PostFiles: { postId: string };
  Sessions: undefined;
  ShareLinks: undefined;
  Trash: undefined;
  Uploads: undefined;
  /** Open it with `useOpenViewer`. */
  Viewer: undefined;
  AudioPlayer: undefined;
};

export type EntryScreenProps<Name extends keyof EntryStackParams> = NativeStackScreenProps<
  EntryStackParams,
  Name
>;
export type AccountScreenProps<Name extends keyof AccountStackParams> = NativeStackScreenProps<
  AccountStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends EntryStackParams, AccountStackParams {}
  }
}
