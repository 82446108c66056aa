import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { LayoutSelection } from '@tap-in/golf-rules';

export type PremiumFeature =
  | 'holeMemory'
  | 'courseIntel'
  | 'handicapOutlook'
  | 'shotQuality'
  | 'puttingByDistance'
  | 'archive'
  | 'privateLeagues';

export type TabRoutes = {
  Feed: undefined;
  Stats: undefined;
  Play: undefined;
  Leagues: undefined;
  Profile: undefined;
};

type AuthRoutes = {
  Welcome: undefined;
  CodeEntry: { email: string };
  Onboarding: undefined;
};

type CourseRoutes = {
  CourseSearch: { isTyping?: boolean } | undefined;
  CourseDetail: { courseId: string };
  CourseForm: { courseId?: string; initialName?: string };
  CourseCardEditor: { courseId: string; teeId: string };
  RoundSetup: { courseId: string } & LayoutSelection;
};

type MapRoutes = {
  HolePreview: { courseId: string; holeNumber: number };
  HoleMap: { roundId: string };
  RoundReplay: { roundId: string };
  GreenPosition: { courseId: string; holeNumber: number };
};

type RoundRoutes = {
  HolePlay: { roundId: string };
  Scorecard: { roundId: string };
  RoundSummary: { roundId: string };
  Archive: undefined;
};

type GroupRoutes = {
  GroupSetup: { courseId: string; teeId?: string };
  GroupInvitation: { groupId: string };
  /** `roundId` is the golfer's own round in the group. */
  GroupCard: { roundId: string };
  GroupPlayers: { roundId: string };
};

type StatsRoutes = {
  Handicap: undefined;
  HandicapRound: { roundId: string };
  /** Edits the past score `roundId` when it is given. */
  AddPastScore: { roundId: string } | undefined;
};

type PracticeRoutes = {
  Practice: { courseName?: string } | undefined;
  EditPractice: { sessionId: string };
};

type PremiumRoutes = {
  Paywall: { feature?: PremiumFeature } | undefined;
  Subscription: undefined;
  HandicapOutlook: undefined;
  CourseIntel: undefined;
  ShotQuality: undefined;
  PuttingByDistance: undefined;
};

type FeedRoutes = {
  Post: { roundId: string; section?: 'comments' };
  Kudos: { roundId: string };
  GolferSearch: undefined;
  GolferProfile: { userId: string };
  FollowList: { userId: string; direction: 'followers' | 'following' };
  FollowRequests: undefined;
  Inbox: undefined;
};

type LeagueRoutes = {
  League: { leagueId: string };
  LeagueMembers: { leagueId: string };
  LeagueForm: { league: { id: string; name: string; isPrivate: boolean } } | undefined;
  LeagueSearch: undefined;
  JoinLeague: { inviteCode: string } | undefined;
};

type SettingsRoutes = {
  Settings: undefined;
  EditProfile: undefined;
  BlockedGolfers: undefined;
  Export: undefined;
  DeleteAccount: undefined;
  About: undefined;
  Licenses: undefined;
  Legal: { document: 'privacy' | 'terms' };
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AuthRoutes &
  CourseRoutes &
  MapRoutes &
  RoundRoutes &
  GroupRoutes &
  StatsRoutes &
  PracticeRoutes &
  PremiumRoutes &
  FeedRoutes &
  LeagueRoutes &
  SettingsRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;
