import type { ReactElement } from 'react';

import { CourseCardEditorScreen } from '@/screens/courses/CourseCardEditorScreen';
import { CourseDetailScreen } from '@/screens/courses/CourseDetailScreen';
import { CourseFormScreen } from '@/screens/courses/CourseFormScreen';
import { CourseSearchScreen } from '@/screens/courses/CourseSearchScreen';
import { KudosScreen } from '@/screens/feed/KudosScreen';
import { PostScreen } from '@/screens/feed/PostScreen';
import { GroupCardScreen } from '@/screens/group/GroupCardScreen';
import { GroupInvitationScreen } from '@/screens/group/GroupInvitationScreen';
import { GroupPlayersScreen } from '@/screens/group/GroupPlayersScreen';
import { GroupSetupScreen } from '@/screens/group/GroupSetupScreen';
import { AddPastScoreScreen } from '@/screens/handicap/AddPastScoreScreen';
import { HandicapRoundScreen } from '@/screens/handicap/HandicapRoundScreen';
import { HandicapScreen } from '@/screens/handicap/HandicapScreen';
import { InboxScreen } from '@/screens/inbox/InboxScreen';
import { LeagueFormScreen } from '@/screens/leagues/form/LeagueFormScreen';
import { JoinLeagueScreen } from '@/screens/leagues/join/JoinLeagueScreen';
import { LeagueSearchScreen } from '@/screens/leagues/join/LeagueSearchScreen';
import { LeagueScreen } from '@/screens/leagues/league/LeagueScreen';
import { LeagueMembersScreen } from '@/screens/leagues/members/LeagueMembersScreen';
import { GreenPositionScreen } from '@/screens/map/GreenPositionScreen';
import { HoleMapScreen } from '@/screens/map/HoleMapScreen';
import { HolePreviewScreen } from '@/screens/map/HolePreviewScreen';
import { RoundReplayScreen } from '@/screens/map/RoundReplayScreen';
import { EditPracticeScreen } from '@/screens/practice/EditPracticeScreen';
import { PracticeScreen } from '@/screens/practice/PracticeScreen';
import { CourseIntelScreen } from '@/screens/premium/CourseIntelScreen';
import { HandicapOutlookScreen } from '@/screens/premium/HandicapOutlookScreen';
import { PaywallScreen } from '@/screens/premium/PaywallScreen';
import { PuttingByDistanceScreen } from '@/screens/premium/PuttingByDistanceScreen';
import { ShotQualityScreen } from '@/screens/premium/ShotQualityScreen';
import { SubscriptionScreen } from '@/screens/premium/SubscriptionScreen';
import { FollowListScreen } from '@/screens/profile/FollowListScreen';
import { FollowRequestsScreen } from '@/screens/profile/FollowRequestsScreen';
import { GolferProfileScreen } from '@/screens/profile/GolferProfileScreen';
import { GolferSearchScreen } from '@/screens/profile/GolferSearchScreen';
import { ArchiveScreen } from '@/screens/round/ArchiveScreen';
import { HolePlayScreen } from '@/screens/round/HolePlayScreen';
import { RoundSummaryScreen } from '@/screens/round/RoundSummaryScreen';
import { ScorecardScreen } from '@/screens/round/ScorecardScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { BlockedGolfersScreen } from '@/screens/settings/BlockedGolfersScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/settings/EditProfileScreen';
import { ExportScreen } from '@/screens/settings/ExportScreen';
import { LegalScreen } from '@/screens/settings/LegalScreen';
import { LicensesScreen } from '@/screens/settings/LicensesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { RoundSetupScreen } from '@/screens/setup/RoundSetupScreen';

import { Stack, useStackOptions } from './stack';
import { TabNavigator } from './TabNavigator';

export function AccountNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="CourseSearch" component={CourseSearchScreen} />
      <Stack.Screen name="CourseDetail" component={CourseDetailScreen} />
      <Stack.Screen name="CourseForm" component={CourseFormScreen} />
      <Stack.Screen name="CourseCardEditor" component={CourseCardEditorScreen} />
      <Stack.Screen name="RoundSetup" component={RoundSetupScreen} />
      <Stack.Screen name="HolePlay" component={HolePlayScreen} />
      <Stack.Screen name="Scorecard" component={ScorecardScreen} />
      <Stack.Screen name="RoundSummary" component={RoundSummaryScreen} />
      <Stack.Screen name="GroupSetup" component={GroupSetupScreen} />
      <Stack.Screen name="GroupInvitation" component={GroupInvitationScreen} />
      <Stack.Screen name="GroupCard" component={GroupCardScreen} />
      <Stack.Screen name="GroupPlayers" component={GroupPlayersScreen} />
      <Stack.Screen name="Archive" component={ArchiveScreen} />
      <Stack.Screen name="HoleMap" component={HoleMapScreen} />
      <Stack.Screen name="HolePreview" component={HolePreviewScreen} />
      <Stack.Screen name="RoundReplay" component={RoundReplayScreen} />
      <Stack.Screen name="GreenPosition" component={GreenPositionScreen} />
      <Stack.Screen name="Handicap" component={HandicapScreen} />
      <Stack.Screen name="HandicapRound" component={HandicapRoundScreen} />
      <Stack.Screen name="AddPastScore" component={AddPastScoreScreen} />
      <Stack.Screen name="Practice" component={PracticeScreen} />
      <Stack.Screen name="EditPractice" component={EditPracticeScreen} />
      <Stack.Screen name="HandicapOutlook" component={HandicapOutlookScreen} />
      <Stack.Screen name="CourseIntel" component={CourseIntelScreen} />
      <Stack.Screen name="ShotQuality" component={ShotQualityScreen} />
      <Stack.Screen name="PuttingByDistance" component={PuttingByDistanceScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="BlockedGolfers" component={BlockedGolfersScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="Kudos" component={KudosScreen} />
      <Stack.Screen name="Post" component={PostScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="FollowList" component={FollowListScreen} />
      <Stack.Screen name="FollowRequests" component={FollowRequestsScreen} />
      <Stack.Screen name="GolferProfile" component={GolferProfileScreen} />
      <Stack.Screen name="GolferSearch" component={GolferSearchScreen} />
      <Stack.Screen name="League" component={LeagueScreen} />
      <Stack.Screen name="LeagueMembers" component={LeagueMembersScreen} />
      <Stack.Screen name="LeagueForm" component={LeagueFormScreen} />
      <Stack.Screen name="LeagueSearch" component={LeagueSearchScreen} />
      <Stack.Screen name="JoinLeague" component={JoinLeagueScreen} />
    </Stack.Navigator>
  );
}
