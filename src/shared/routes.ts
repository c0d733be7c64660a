import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MemberGroup, Notice, Space } from '@pinweek/contract';

export type TabRoutes = {
  Board: undefined;
  Search: undefined;
  Moderation: undefined;
  Summary: undefined;
  Settings: undefined;
};

/** Every screen and what it is opened with. Features reach each other only through these names. */
export type StackRoutes = {
  SignIn: undefined;
  Welcome: undefined;

  CreateDepartment: undefined;
  Join: undefined;
  QrCodes: undefined;
  QrCode: { space: Space };
  /** Settings for a user with no department, who has no tabs. */
  Account: undefined;
  Profile: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Notice: { noticeId: string };
  /** A notice's PDF or image, full screen. */
  Attachment: { noticeId: string };

  Compose: ({ mode: 'new'; space?: Space } | { mode: 'edit' | 'postAgain'; notice: Notice }) & {
    /** Shows this saved draft, even if it is still empty. */
    draftId?: string;
  };
  Record: { draftId: string };

  Scanner: undefined;

  PendingSync: undefined;

  Members: { group?: MemberGroup } | undefined;
  InviteColleague: undefined;
  DeleteDepartment: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how useNavigation learns the routes
    interface RootParamList extends StackRoutes {}
  }
}
