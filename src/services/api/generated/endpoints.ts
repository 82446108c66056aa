import { baseApi as api } from "../baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    requestEmailCode: build.mutation<
      RequestEmailCodeApiResponse,
      RequestEmailCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/email/code`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    verifyEmailCode: build.mutation<
      VerifyEmailCodeApiResponse,
      VerifyEmailCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/email/verify`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    listAuthProviders: build.query<
      ListAuthProvidersApiResponse,
      ListAuthProvidersApiArg
    >({
      query: () => ({ url: `/auth/providers` }),
    }),
    signInWithProvider: build.mutation<
      SignInWithProviderApiResponse,
      SignInWithProviderApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/${encodeURIComponent(String(queryArg.provider))}`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    deleteSession: build.mutation<
      DeleteSessionApiResponse,
      DeleteSessionApiArg
    >({
      query: () => ({ url: `/auth/session`, method: "DELETE" }),
    }),
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({ url: `/users/me` }),
    }),
    updateAccount: build.mutation<
      UpdateAccountApiResponse,
      UpdateAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/users/me`,
        method: "PATCH",
        body: queryArg.body,
      }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: () => ({ url: `/users/me`, method: "DELETE" }),
    }),
    checkUsername: build.query<CheckUsernameApiResponse, CheckUsernameApiArg>({
      query: (queryArg) => ({
        url: `/users/username-availability`,
        params: {
          username: queryArg.username,
        },
      }),
    }),
    getEntitlement: build.query<
      GetEntitlementApiResponse,
      GetEntitlementApiArg
    >({
      query: () => ({ url: `/billing` }),
    }),
    startTrial: build.mutation<StartTrialApiResponse, StartTrialApiArg>({
      query: () => ({ url: `/billing/trial`, method: "POST" }),
    }),
    putRound: build.mutation<PutRoundApiResponse, PutRoundApiArg>({
      query: (queryArg) => ({
        url: `/rounds/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.roundInput,
      }),
    }),
    getRound: build.query<GetRoundApiResponse, GetRoundApiArg>({
      query: (queryArg) => ({
        url: `/rounds/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    listRoundChanges: build.mutation<
      ListRoundChangesApiResponse,
      ListRoundChangesApiArg
    >({
      query: (queryArg) => ({
        url: `/rounds/changes`,
        method: "GET",
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    listRounds: build.query<ListRoundsApiResponse, ListRoundsApiArg>({
      query: (queryArg) => ({
        url: `/rounds`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    putPracticeSession: build.mutation<
      PutPracticeSessionApiResponse,
      PutPracticeSessionApiArg
    >({
      query: (queryArg) => ({
        url: `/practice/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.practiceSessionInput,
      }),
    }),
    listPracticeChanges: build.mutation<
      ListPracticeChangesApiResponse,
      ListPracticeChangesApiArg
    >({
      query: (queryArg) => ({
        url: `/practice/changes`,
        method: "GET",
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    putCourseEdit: build.mutation<
      PutCourseEditApiResponse,
      PutCourseEditApiArg
    >({
      query: (queryArg) => ({
        url: `/course-edits`,
        method: "PUT",
        body: queryArg.courseEditInput,
      }),
    }),
    listCourseEditChanges: build.mutation<
      ListCourseEditChangesApiResponse,
      ListCourseEditChangesApiArg
    >({
      query: (queryArg) => ({
        url: `/course-edits/changes`,
        method: "GET",
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getUnreadNotifications: build.query<
      GetUnreadNotificationsApiResponse,
      GetUnreadNotificationsApiArg
    >({
      query: () => ({ url: `/notifications/unread` }),
    }),
    markNotificationsRead: build.mutation<
      MarkNotificationsReadApiResponse,
      MarkNotificationsReadApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/read`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    exportAccount: build.mutation<
      ExportAccountApiResponse,
      ExportAccountApiArg
    >({
      query: () => ({ url: `/users/me/export`, method: "GET" }),
    }),
    searchUsers: build.query<SearchUsersApiResponse, SearchUsersApiArg>({
      query: (queryArg) => ({
        url: `/users`,
        params: {
          query: queryArg.query,
        },
      }),
    }),
    getUser: build.query<GetUserApiResponse, GetUserApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/profile`,
      }),
    }),
    followUser: build.mutation<FollowUserApiResponse, FollowUserApiArg>({
      query: (queryArg) => ({
        url: `/follows/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
      }),
    }),
    unfollowUser: build.mutation<UnfollowUserApiResponse, UnfollowUserApiArg>({
      query: (queryArg) => ({
        url: `/follows/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    listFollowRequests: build.query<
      ListFollowRequestsApiResponse,
      ListFollowRequestsApiArg
    >({
      query: (queryArg) => ({
        url: `/follow-requests`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    approveFollower: build.mutation<
      ApproveFollowerApiResponse,
      ApproveFollowerApiArg
    >({
      query: (queryArg) => ({
        url: `/followers/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
      }),
    }),
    removeFollower: build.mutation<
      RemoveFollowerApiResponse,
      RemoveFollowerApiArg
    >({
      query: (queryArg) => ({
        url: `/followers/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    listFollowers: build.query<ListFollowersApiResponse, ListFollowersApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/followers`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listFollowing: build.query<ListFollowingApiResponse, ListFollowingApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/following`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listBlockedUsers: build.query<
      ListBlockedUsersApiResponse,
      ListBlockedUsersApiArg
    >({
      query: (queryArg) => ({
        url: `/blocks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
      query: (queryArg) => ({
        url: `/blocks/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
      }),
    }),
    unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
      query: (queryArg) => ({
        url: `/blocks/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    putReport: build.mutation<PutReportApiResponse, PutReportApiArg>({
      query: (queryArg) => ({
        url: `/reports/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.body,
      }),
    }),
    listFeed: build.query<ListFeedApiResponse, ListFeedApiArg>({
      query: (queryArg) => ({
        url: `/feed`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listUserPosts: build.query<ListUserPostsApiResponse, ListUserPostsApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}/posts`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getPost: build.query<GetPostApiResponse, GetPostApiArg>({
      query: (queryArg) => ({
        url: `/posts/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    listKudos: build.query<ListKudosApiResponse, ListKudosApiArg>({
      query: (queryArg) => ({
        url: `/posts/${encodeURIComponent(String(queryArg.id))}/kudos`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    giveKudos: build.mutation<GiveKudosApiResponse, GiveKudosApiArg>({
      query: (queryArg) => ({
        url: `/posts/${encodeURIComponent(String(queryArg.id))}/kudos`,
        method: "PUT",
      }),
    }),
    removeKudos: build.mutation<RemoveKudosApiResponse, RemoveKudosApiArg>({
      query: (queryArg) => ({
        url: `/posts/${encodeURIComponent(String(queryArg.id))}/kudos`,
        method: "DELETE",
      }),
    }),
    listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
      query: (queryArg) => ({
        url: `/posts/${encodeURIComponent(String(queryArg.id))}/comments`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    putComment: build.mutation<PutCommentApiResponse, PutCommentApiArg>({
      query: (queryArg) => ({
        url: `/comments/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.body,
      }),
    }),
    deleteComment: build.mutation<
      DeleteCommentApiResponse,
      DeleteCommentApiArg
    >({
      query: (queryArg) => ({
        url: `/comments/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    listLeagues: build.query<ListLeaguesApiResponse, ListLeaguesApiArg>({
      query: () => ({ url: `/leagues` }),
    }),
    searchLeagues: build.query<SearchLeaguesApiResponse, SearchLeaguesApiArg>({
      query: (queryArg) => ({
        url: `/leagues/public`,
        params: {
          query: queryArg.query,
        },
      }),
    }),
    getLeague: build.query<GetLeagueApiResponse, GetLeagueApiArg>({
      query: (queryArg) => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    createLeague: build.mutation<CreateLeagueApiResponse, CreateLeagueApiArg>({
      query: (queryArg) => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.body,
      }),
    }),
    updateLeague: build.mutation<UpdateLeagueApiResponse, UpdateLeagueApiArg>({
      query: (queryArg) => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.body,
      }),
    }),
    deleteLeague: build.mutation<DeleteLeagueApiResponse, DeleteLeagueApiArg>({
      query: (queryArg) => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    replaceInviteCode: build.mutation<
      ReplaceInviteCodeApiResponse,
      ReplaceInviteCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.id))}/invite-code`,
        method: "POST",
      }),
    }),
    listLeagueScores: build.query<
      ListLeagueScoresApiResponse,
      ListLeagueScoresApiArg
    >({
      query: (queryArg) => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.id))}/scores`,
      }),
    }),
    previewLeagueInvitation: build.mutation<
      PreviewLeagueInvitationApiResponse,
      PreviewLeagueInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/leagues/invitations/preview`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    acceptLeagueInvitation: build.mutation<
      AcceptLeagueInvitationApiResponse,
      AcceptLeagueInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/leagues/invitations/accept`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    joinLeague: build.mutation<JoinLeagueApiResponse, JoinLeagueApiArg>({
      query: (queryArg) => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.id))}/membership`,
        method: "PUT",
      }),
    }),
    listLeagueMembers: build.query<
      ListLeagueMembersApiResponse,
      ListLeagueMembersApiArg
    >({
      query: (queryArg) => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.id))}/members`,
      }),
    }),
    setLeagueMemberRole: build.mutation<
      SetLeagueMemberRoleApiResponse,
      SetLeagueMemberRoleApiArg
    >({
      query: (queryArg) => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.userId))}`,
        method: "PATCH",
        body: queryArg.body,
      }),
    }),
    removeLeagueMember: build.mutation<
      RemoveLeagueMemberApiResponse,
      RemoveLeagueMemberApiArg
    >({
      query: (queryArg) => ({
        url: `/leagues/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.userId))}`,
        method: "DELETE",
      }),
    }),
    putGroupScores: build.mutation<
      PutGroupScoresApiResponse,
      PutGroupScoresApiArg
    >({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.id))}/scores`,
        method: "PUT",
        body: queryArg.groupInput,
      }),
    }),
    listGroupChanges: build.mutation<
      ListGroupChangesApiResponse,
      ListGroupChangesApiArg
    >({
      query: (queryArg) => ({
        url: `/groups/changes`,
        method: "GET",
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    getGroupCard: build.query<GetGroupCardApiResponse, GetGroupCardApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    listGroupInvitations: build.query<
      ListGroupInvitationsApiResponse,
      ListGroupInvitationsApiArg
    >({
      query: () => ({ url: `/group-invitations` }),
    }),
    inviteGroupMember: build.mutation<
      InviteGroupMemberApiResponse,
      InviteGroupMemberApiArg
    >({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.userId))}`,
        method: "PUT",
        body: queryArg.body,
      }),
    }),
    removeGroupMember: build.mutation<
      RemoveGroupMemberApiResponse,
      RemoveGroupMemberApiArg
    >({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.userId))}`,
        method: "DELETE",
      }),
    }),
    joinGroup: build.mutation<JoinGroupApiResponse, JoinGroupApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.id))}/membership`,
        method: "PUT",
        body: queryArg.body,
      }),
    }),
    leaveGroup: build.mutation<LeaveGroupApiResponse, LeaveGroupApiArg>({
      query: (queryArg) => ({
        url: `/groups/${encodeURIComponent(String(queryArg.id))}/membership`,
        method: "DELETE",
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 Default Response */ {
  status: "ok";
};
export type GetHealthApiArg = void;
export type RequestEmailCodeApiResponse = unknown;
export type RequestEmailCodeApiArg = {
  body: {
    email: string;
  };
};
export type VerifyEmailCodeApiResponse =
  /** status 200 Default Response */ Session;
export type VerifyEmailCodeApiArg = {
  body: {
    email: string;
    code: string;
  };
};
export type ListAuthProvidersApiResponse = /** status 200 Default Response */ {
  items: AuthProvider[];
};
export type ListAuthProvidersApiArg = void;
export type SignInWithProviderApiResponse =
  /** status 200 Default Response */ Session;
export type SignInWithProviderApiArg = {
  provider: "apple" | "google";
  body: {
    idToken: string;
    /** The token's `nonce` is the SHA-256 of this value, in lowercase hexadecimal */
    nonceSecret: string;
  };
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type GetAccountApiResponse = /** status 200 Default Response */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse =
  /** status 200 Default Response */ Account;
export type UpdateAccountApiArg = {
  body: {
    username?: string;
    /** Defaults to the username when empty */
    displayName?: string;
    isPrivate?: boolean;
    homeCourseId?: string | null;
  };
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type CheckUsernameApiResponse =
  /** status 200 Default Response */ UsernameAvailability;
export type CheckUsernameApiArg = {
  username: string;
};
export type GetEntitlementApiResponse =
  /** status 200 Default Response */ Entitlement;
export type GetEntitlementApiArg = void;
export type StartTrialApiResponse =
  /** status 200 Default Response */ Entitlement;
export type StartTrialApiArg = void;
export type PutRoundApiResponse = /** status 200 Default Response */ Round;
export type PutRoundApiArg = {
  id: string;
  roundInput: RoundInput;
};
export type GetRoundApiResponse = /** status 200 Default Response */ Round;
export type GetRoundApiArg = {
  id: string;
};
export type ListRoundChangesApiResponse =
  /** status 200 Default Response */ RoundChanges;
export type ListRoundChangesApiArg = {
  cursor?: number;
};
export type ListRoundsApiResponse =
  /** status 200 Default Response */ RoundSummaryPage;
export type ListRoundsApiArg = {
  /** `nextCursor` of the previous page */
  cursor?: string;
  limit?: number;
};
export type PutPracticeSessionApiResponse =
  /** status 200 Default Response */ PracticeSession;
export type PutPracticeSessionApiArg = {
  id: string;
  practiceSessionInput: PracticeSessionInput;
};
export type ListPracticeChangesApiResponse =
  /** status 200 Default Response */ PracticeChanges;
export type ListPracticeChangesApiArg = {
  cursor?: number;
};
export type PutCourseEditApiResponse =
  /** status 200 Default Response */ CourseEdit;
export type PutCourseEditApiArg = {
  courseEditInput: CourseEditInput;
};
export type ListCourseEditChangesApiResponse =
  /** status 200 Default Response */ CourseEditChanges;
export type ListCourseEditChangesApiArg = {
  cursor?: number;
};
export type ListNotificationsApiResponse =
  /** status 200 Default Response */ NotificationPage;
export type ListNotificationsApiArg = {
  /** `nextCursor` of the previous page */
  cursor?: string;
  limit?: number;
};
export type GetUnreadNotificationsApiResponse =
  /** status 200 Default Response */ UnreadNotifications;
export type GetUnreadNotificationsApiArg = void;
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  body: {
    /** `createdAt` of the newest notification that the user saw */
    upTo: number;
  };
};
export type ExportAccountApiResponse =
  /** status 200 Default Response */ AccountExport;
export type ExportAccountApiArg = void;
export type SearchUsersApiResponse = /** status 200 Default Response */ {
  items: UserListing[];
};
export type SearchUsersApiArg = {
  query: string;
};
export type GetUserApiResponse = /** status 200 Default Response */ UserListing;
export type GetUserApiArg = {
  id: string;
};
export type GetProfileApiResponse = /** status 200 Default Response */ Profile;
export type GetProfileApiArg = {
  id: string;
};
export type FollowUserApiResponse =
  /** status 200 Default Response */ UserListing;
export type FollowUserApiArg = {
  id: string;
};
export type UnfollowUserApiResponse = unknown;
export type UnfollowUserApiArg = {
  id: string;
};
export type ListFollowRequestsApiResponse =
  /** status 200 Default Response */ UserPage;
export type ListFollowRequestsApiArg = {
  /** `nextCursor` of the previous page */
  cursor?: string;
  limit?: number;
};
export type ApproveFollowerApiResponse = unknown;
export type ApproveFollowerApiArg = {
  id: string;
};
export type RemoveFollowerApiResponse = unknown;
export type RemoveFollowerApiArg = {
  id: string;
};
export type ListFollowersApiResponse =
  /** status 200 Default Response */ UserPage;
export type ListFollowersApiArg = {
  /** `nextCursor` of the previous page */
  cursor?: string;
  limit?: number;
  id: string;
};
export type ListFollowingApiResponse =
  /** status 200 Default Response */ UserPage;
export type ListFollowingApiArg = {
  /** `nextCursor` of the previous page */
  cursor?: string;
  limit?: number;
  id: string;
};
export type ListBlockedUsersApiResponse =
  /** status 200 Default Response */ UserPage;
export type ListBlockedUsersApiArg = {
  /** `nextCursor` of the previous page */
  cursor?: string;
  limit?: number;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  id: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  id: string;
};
export type PutReportApiResponse = unknown;
export type PutReportApiArg = {
  id: string;
  body: {
    subjectType: "user" | "comment";
    subjectId: string;
    reason: "spam" | "harassment" | "inappropriate" | "other";
    details?: string;
  };
};
export type ListFeedApiResponse = /** status 200 Default Response */ PostPage;
export type ListFeedApiArg = {
  /** `nextCursor` of the previous page */
  cursor?: string;
  limit?: number;
};
export type ListUserPostsApiResponse =
  /** status 200 Default Response */ PostPage;
export type ListUserPostsApiArg = {
  /** `nextCursor` of the previous page */
  cursor?: string;
  limit?: number;
  id: string;
};
export type GetPostApiResponse = /** status 200 Default Response */ Post;
export type GetPostApiArg = {
  id: string;
};
export type ListKudosApiResponse = /** status 200 Default Response */ UserPage;
export type ListKudosApiArg = {
  /** `nextCursor` of the previous page */
  cursor?: string;
  limit?: number;
  id: string;
};
export type GiveKudosApiResponse = unknown;
export type GiveKudosApiArg = {
  id: string;
};
export type RemoveKudosApiResponse = unknown;
export type RemoveKudosApiArg = {
  id: string;
};
export type ListCommentsApiResponse =
  /** status 200 Default Response */ CommentPage;
export type ListCommentsApiArg = {
  /** `nextCursor` of the previous page */
  cursor?: string;
  limit?: number;
  id: string;
};
export type PutCommentApiResponse = /** status 200 Default Response */ Comment;
export type PutCommentApiArg = {
  id: string;
  body: {
    roundId: string;
    text: string;
  };
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  id: string;
};
export type ListLeaguesApiResponse = /** status 200 Default Response */ {
  items: League[];
};
export type ListLeaguesApiArg = void;
export type SearchLeaguesApiResponse = /** status 200 Default Response */ {
  items: League[];
};
export type SearchLeaguesApiArg = {
  query?: string;
};
export type GetLeagueApiResponse = /** status 200 Default Response */ League;
export type GetLeagueApiArg = {
  id: string;
};
export type CreateLeagueApiResponse = /** status 200 Default Response */ League;
export type CreateLeagueApiArg = {
  id: string;
  body: {
    name: string;
    isPrivate: boolean;
  };
};
export type UpdateLeagueApiResponse = /** status 200 Default Response */ League;
export type UpdateLeagueApiArg = {
  id: string;
  body: {
    name: string;
    isPrivate: boolean;
  };
};
export type DeleteLeagueApiResponse = unknown;
export type DeleteLeagueApiArg = {
  id: string;
};
export type ReplaceInviteCodeApiResponse =
  /** status 200 Default Response */ League;
export type ReplaceInviteCodeApiArg = {
  id: string;
};
export type ListLeagueScoresApiResponse = /** status 200 Default Response */ {
  items: LeagueMemberScores[];
};
export type ListLeagueScoresApiArg = {
  id: string;
};
export type PreviewLeagueInvitationApiResponse =
  /** status 200 Default Response */ League;
export type PreviewLeagueInvitationApiArg = {
  body: {
    inviteCode: string;
  };
};
export type AcceptLeagueInvitationApiResponse =
  /** status 200 Default Response */ League;
export type AcceptLeagueInvitationApiArg = {
  body: {
    inviteCode: string;
  };
};
export type JoinLeagueApiResponse = /** status 200 Default Response */ League;
export type JoinLeagueApiArg = {
  id: string;
};
export type ListLeagueMembersApiResponse = /** status 200 Default Response */ {
  items: LeagueMember[];
};
export type ListLeagueMembersApiArg = {
  id: string;
};
export type SetLeagueMemberRoleApiResponse = unknown;
export type SetLeagueMemberRoleApiArg = {
  id: string;
  userId: string;
  body: {
    role: "member" | "admin";
  };
};
export type RemoveLeagueMemberApiResponse = unknown;
export type RemoveLeagueMemberApiArg = {
  id: string;
  userId: string;
};
export type PutGroupScoresApiResponse =
  /** status 200 Default Response */ Group;
export type PutGroupScoresApiArg = {
  id: string;
  groupInput: GroupInput;
};
export type ListGroupChangesApiResponse =
  /** status 200 Default Response */ GroupChanges;
export type ListGroupChangesApiArg = {
  cursor?: number;
};
export type GetGroupCardApiResponse =
  /** status 200 Default Response */ GroupCard;
export type GetGroupCardApiArg = {
  id: string;
};
export type ListGroupInvitationsApiResponse =
  /** status 200 Default Response */ GroupInvitationList;
export type ListGroupInvitationsApiArg = void;
export type InviteGroupMemberApiResponse = unknown;
export type InviteGroupMemberApiArg = {
  id: string;
  userId: string;
  body: {
    slot: number;
    tee: TeeSnapshotInput;
  };
};
export type RemoveGroupMemberApiResponse = unknown;
export type RemoveGroupMemberApiArg = {
  id: string;
  userId: string;
};
export type JoinGroupApiResponse = unknown;
export type JoinGroupApiArg = {
  id: string;
  body: {
    roundId: string;
  };
};
export type LeaveGroupApiResponse = unknown;
export type LeaveGroupApiArg = {
  id: string;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type Entitlement = {
  isPremium: boolean;
  premiumUntil: number | null;
  /** The current or last premium period is the trial */
  isTrial: boolean;
  isTrialAvailable: boolean;
};
export type Account = {
  id: string;
  email: string;
  /** null until onboarding */
  username: string | null;
  displayName: string;
  isPrivate: boolean;
  homeCourseId: string | null;
  createdAt: number;
  entitlement: Entitlement;
};
export type Session = {
  token: string;
  account: Account;
};
export type AuthProvider = {
  id: "apple" | "google";
  clientId: string;
  authorizationEndpoint: string;
  /** The `redirect_uri` parameter: this server's relay */
  redirectUri: string;
  responseType: string;
  responseMode: "form_post";
  scopes: string[];
  /** The URL that the relay redirects the browser to */
  appRedirectUri: string;
};
export type UsernameAvailability = {
  username: string;
  isAvailable: boolean;
};
export type CardHole = {
  number: number;
  par: number | null;
  strokeIndex: number | null;
  yards: number | null;
  courseId: string;
  courseHoleNumber: number;
};
export type RoundSetup = {
  card: CardHole[];
  rating: number | null;
  slope: number | null;
  handicapIndex: number | null;
  manualCourseHandicap: number | null;
  courseId: string;
  courseName: string;
  teeId: string;
  teeName: string;
  gender: "men" | "women";
  holesPlayed: "9" | "18" | "front" | "back";
  startingHole: number;
  countsForHandicap: boolean;
  localDate: string;
  isTrackingPuttsAndFairways: boolean;
  pastScoreTotal: number | null;
  groupId: string | null;
  updatedAt: number;
};
export type RoundProgress = {
  status: "active" | "saved" | "finished" | "deleted";
  currentHole: number;
  finishedAt: number | null;
  updatedAt: number;
};
export type RoundSharing = {
  note: string;
  visibility: "public" | "followers" | "private";
  postedAt: number | null;
  updatedAt: number;
};
export type GeoPoint = {
  lat: number;
  lng: number;
};
export type Shot = {
  id: string;
  start: GeoPoint;
  finish: GeoPoint | null;
  club: string | null;
  quality: ("good" | "ok" | "poor") | null;
};
export type HoleScore = {
  holeNumber: number;
  strokes: number | null;
  isPickedUp: boolean;
  putts: number | null;
  fairway: ("hit" | "left" | "right") | null;
  firstPuttBand: ("0-3" | "4-6" | "7-10" | "11-20" | "21-30" | "31+") | null;
  note: string;
  shots: Shot[];
  updatedAt: number;
};
export type Round = {
  id: string;
  startedAt: number;
  setup: RoundSetup;
  progress: RoundProgress;
  sharing: RoundSharing;
  holes: HoleScore[];
};
export type CardHoleInput = {
  number: number;
  par: number | null;
  strokeIndex: number | null;
  yards: number | null;
  courseId: string;
  courseHoleNumber: number;
};
export type RoundSetupInput = {
  card: CardHoleInput[];
  rating: number | null;
  slope: number | null;
  handicapIndex: number | null;
  manualCourseHandicap: number | null;
  courseId: string;
  courseName: string;
  teeId: string;
  teeName: string;
  gender: "men" | "women";
  holesPlayed: "9" | "18" | "front" | "back";
  startingHole: number;
  countsForHandicap: boolean;
  localDate: string;
  isTrackingPuttsAndFairways: boolean;
  pastScoreTotal: number | null;
  groupId: string | null;
  updatedAt: number;
};
export type RoundProgressInput = {
  status: "active" | "saved" | "finished" | "deleted";
  currentHole: number;
  finishedAt: number | null;
  updatedAt: number;
};
export type RoundSharingInput = {
  note: string;
  visibility: "public" | "followers" | "private";
  postedAt: number | null;
  updatedAt: number;
};
export type GeoPointInput = {
  lat: number;
  lng: number;
};
export type ShotInput = {
  id: string;
  start: GeoPointInput;
  finish: GeoPointInput | null;
  club: string | null;
  quality: ("good" | "ok" | "poor") | null;
};
export type HoleScoreInput = {
  holeNumber: number;
  strokes: number | null;
  isPickedUp: boolean;
  putts: number | null;
  fairway: ("hit" | "left" | "right") | null;
  firstPuttBand: ("0-3" | "4-6" | "7-10" | "11-20" | "21-30" | "31+") | null;
  note: string;
  shots: ShotInput[];
  updatedAt: number;
};
export type RoundInput = {
  id: string;
  startedAt: number;
  setup: RoundSetupInput;
  progress: RoundProgressInput;
  sharing: RoundSharingInput;
  holes: HoleScoreInput[];
};
export type RoundChanges = {
  items: Round[];
  cursor: number;
  hasMore: boolean;
};
export type StrokeTally = {
  strokeCount: number;
  holeCount: number;
};
export type SuccessTally = {
  successCount: number;
  holeCount: number;
};
export type HoleTallies = {
  scores: {
    eagle: number;
    birdie: number;
    par: number;
    bogey: number;
    double: number;
    triple: number;
  };
  strokesByPar: {
    "3": StrokeTally;
    "4": StrokeTally;
    "5": StrokeTally;
  };
  fairways: {
    hit: number;
    left: number;
    right: number;
  };
  greens: SuccessTally;
  scrambles: SuccessTally;
  putts: StrokeTally;
  holesByPutts: {
    zero: number;
    one: number;
    two: number;
    threePlus: number;
  };
};
export type RoundSummary = {
  id: string;
  startedAt: number;
  localDate: string;
  courseId: string;
  courseName: string;
  teeId: string;
  teeName: string;
  holesPlayed: "9" | "18" | "front" | "back";
  holeCount: number;
  rating: number | null;
  slope: number | null;
  handicapIndex: number | null;
  courseHandicap: number | null;
  par: number | null;
  scoredHoleCount: number;
  gross: number | null;
  toPar: number | null;
  net: number | null;
  netToPar: number | null;
  adjustedGross: number | null;
  putts: number | null;
  isComplete: boolean;
  isPastScore: boolean;
  hasPickedUpHole: boolean;
  differential: number | null;
  exclusionReason:
    ("incomplete" | "optedOut" | "expired" | "unknownPar" | "unrated") | null;
  visibility: "public" | "followers" | "private";
  isPosted: boolean;
  tallies: HoleTallies;
};
export type RoundSummaryPage = {
  items: RoundSummary[];
  nextCursor: string | null;
};
export type PracticeSession = {
  id: string;
  type: "range" | "putting" | "shortgame";
  drill: string;
  attempts: number;
  successes: number;
  puttDistanceFt: number | null;
  note: string;
  courseName: string | null;
  localDate: string;
  createdAt: number;
  isDeleted: boolean;
  updatedAt: number;
};
export type PracticeSessionInput = {
  id: string;
  type: "range" | "putting" | "shortgame";
  drill: string;
  attempts: number;
  successes: number;
  puttDistanceFt: number | null;
  note: string;
  courseName: string | null;
  localDate: string;
  createdAt: number;
  isDeleted: boolean;
  updatedAt: number;
};
export type PracticeChanges = {
  items: PracticeSession[];
  cursor: number;
  hasMore: boolean;
};
export type CustomCourseEdit = {
  kind: "course";
  name: string;
  town: string;
  position: GeoPoint | null;
  holeCount: 9 | 18;
};
export type TeeEdit = {
  kind: "tee";
  teeId: string;
  name: string;
  gender: "men" | "women";
  rating: number | null;
  slope: number | null;
  ratedHoleCount: 9 | 18;
};
export type HoleEdit = {
  kind: "hole";
  teeId: string | null;
  holeNumber: number;
  par: number | null;
  strokeIndex: number | null;
  yards: number | null;
};
export type GreenEdit = {
  kind: "green";
  holeNumber: number;
  center: GeoPoint;
};
export type CourseEdit = {
  id: string;
  courseId: string;
  change: CustomCourseEdit | TeeEdit | HoleEdit | GreenEdit;
  isDeleted: boolean;
  updatedAt: number;
};
export type CustomCourseEditInput = {
  kind: "course";
  name: string;
  town: string;
  position: GeoPointInput | null;
  holeCount: 9 | 18;
};
export type TeeEditInput = {
  kind: "tee";
  teeId: string;
  name: string;
  gender: "men" | "women";
  rating: number | null;
  slope: number | null;
  ratedHoleCount: 9 | 18;
};
export type HoleEditInput = {
  kind: "hole";
  teeId: string | null;
  holeNumber: number;
  par: number | null;
  strokeIndex: number | null;
  yards: number | null;
};
export type GreenEditInput = {
  kind: "green";
  holeNumber: number;
  center: GeoPointInput;
};
export type CourseEditInput = {
  id: string;
  courseId: string;
  change: CustomCourseEditInput | TeeEditInput | HoleEditInput | GreenEditInput;
  isDeleted: boolean;
  updatedAt: number;
};
export type CourseEditChanges = {
  items: CourseEdit[];
  cursor: number;
  hasMore: boolean;
};
export type UserSummary = {
  id: string;
  username: string;
  displayName: string;
};
export type Notification = {
  id: string;
  kind:
    | "follow_request"
    | "new_follower"
    | "follow_accepted"
    | "kudos"
    | "comment"
    | "group_invitation"
    | "league_request"
    | "league_approval";
  actor: UserSummary;
  /** The round, group or league; null for a follow kind */
  subjectId: string | null;
  /** The course or league name */
  subjectName: string | null;
  commentText: string | null;
  isRead: boolean;
  createdAt: number;
};
export type NotificationPage = {
  items: Notification[];
  nextCursor: string | null;
};
export type UnreadNotifications = {
  unreadCount: number;
  /** The newest 20 of them */
  items: Notification[];
};
export type TeeSnapshot = {
  teeId: string;
  teeName: string;
  gender: "men" | "women";
  card: CardHole[];
  rating: number | null;
  slope: number | null;
};
export type Guest = {
  slot: number;
  details: {
    name: string;
    courseHandicap: number | null;
    tee: TeeSnapshot;
    isRemoved: boolean;
    updatedAt: number;
  };
  holes: HoleScore[];
};
export type Group = {
  id: string;
  ownerRoundId: string;
  guests: Guest[];
};
export type League = {
  id: string;
  name: string;
  isPrivate: boolean;
  createdAt: number;
  memberCount: number;
  /** The caller's role */
  role: "none" | "pending" | "member" | "admin" | "owner";
  /** Whether members see the caller's followers-only scores while the league is private */
  isSharingFollowerScores: boolean;
  /** 0 unless the caller is an admin */
  requestCount: number;
  /** null unless the caller is a member */
  inviteCode: string | null;
};
export type FollowStatus = "none" | "pending" | "accepted";
export type UserListing = {
  id: string;
  username: string;
  displayName: string;
  isPrivate: boolean;
  followStatus: FollowStatus;
  followerStatus: FollowStatus;
};
export type AccountExport = {
  exportedAt: number;
  account: Account;
  identities: {
    provider: "apple" | "google";
    subject: string;
  }[];
  rounds: Round[];
  practiceSessions: PracticeSession[];
  courseEdits: CourseEdit[];
  /** The groups that the user owns, with their guests */
  groups: Group[];
  groupMemberships: {
    groupId: string;
    status: "invited" | "declined" | "joined" | "left";
    roundId: string | null;
  }[];
  leagues: League[];
  /** Pending requests included */
  following: UserListing[];
  /** Pending requests included */
  followers: UserListing[];
  blockedUsers: UserListing[];
  kudos: {
    roundId: string;
    createdAt: number;
  }[];
  comments: {
    id: string;
    roundId: string;
    text: string;
    createdAt: number;
  }[];
  notifications: Notification[];
  reports: {
    id: string;
    reportedUserId: string;
    commentId: string | null;
    reason: "spam" | "harassment" | "inappropriate" | "other";
    details: string;
    createdAt: number;
  }[];
};
export type Profile = {
  id: string;
  username: string;
  displayName: string;
  isPrivate: boolean;
  followStatus: FollowStatus;
  followerStatus: FollowStatus;
  homeCourseId: string | null;
  createdAt: number;
  handicapIndex: number | null;
  followerCount: number;
  followingCount: number;
  /** Finished rounds that the caller may see */
  roundCount: number;
  courseCount: number;
  /** Of the complete 18-hole rounds that the caller may see */
  bestGross: number | null;
  averageGross: number | null;
};
export type UserPage = {
  items: UserListing[];
  nextCursor: string | null;
};
export type ScoringSetup = {
  card: CardHole[];
  rating: number | null;
  slope: number | null;
  handicapIndex: number | null;
  manualCourseHandicap: number | null;
};
export type HoleEntry = {
  holeNumber: number;
  strokes: number | null;
  isPickedUp: boolean;
  putts: number | null;
  fairway: ("hit" | "left" | "right") | null;
};
export type Post = {
  /** The id of the round */
  id: string;
  author: UserSummary;
  postedAt: number;
  note: string;
  summary: RoundSummary;
  setup: ScoringSetup;
  holes: HoleEntry[];
  kudosCount: number;
  hasGivenKudos: boolean;
  commentCount: number;
  /** The caller's comments, which `commentCount` includes */
  ownCommentIds: string[];
};
export type PostPage = {
  items: Post[];
  nextCursor: string | null;
};
export type Comment = {
  id: string;
  roundId: string;
  author: UserSummary;
  text: string;
  createdAt: number;
};
export type CommentPage = {
  items: Comment[];
  nextCursor: string | null;
};
export type LeagueBestScore = {
  strokes: number;
  toPar: number;
  /** null when the caller may see only the figures */
  round: {
    id: string;
    courseName: string;
    localDate: string;
  } | null;
};
export type LeagueMemberScores = {
  user: UserSummary;
  gross: LeagueBestScore | null;
  net: LeagueBestScore | null;
  /** Mean gross of the last 30 days, rounded to 0.1 */
  recentAverage: number | null;
  recentRoundCount: number;
};
export type LeagueMember = {
  user: UserSummary;
  role: "none" | "pending" | "member" | "admin" | "owner";
};
export type TeeSnapshotInput = {
  teeId: string;
  teeName: string;
  gender: "men" | "women";
  card: CardHoleInput[];
  rating: number | null;
  slope: number | null;
};
export type GuestInput = {
  slot: number;
  details: {
    name: string;
    courseHandicap: number | null;
    tee: TeeSnapshotInput;
    isRemoved: boolean;
    updatedAt: number;
  };
  holes: HoleScoreInput[];
};
export type GroupInput = {
  id: string;
  ownerRoundId: string;
  guests: GuestInput[];
};
export type GroupChanges = {
  items: Group[];
  cursor: number;
  hasMore: boolean;
};
export type GroupPlayer = {
  slot: number;
  /** null for a guest */
  userId: string | null;
  name: string;
  status: "invited" | "declined" | "playing" | "finished" | "left";
  setup: {
    teeId: string;
    teeName: string;
    gender: "men" | "women";
    card: CardHole[];
    rating: number | null;
    slope: number | null;
    handicapIndex: number | null;
    manualCourseHandicap: number | null;
  };
  holes: HoleEntry[];
};
export type GroupCard = {
  /** The value of the ETag header, for If-None-Match */
  etag: string;
  players: GroupPlayer[];
};
export type GroupInvitation = {
  courseId: string;
  courseName: string;
  holesPlayed: "9" | "18" | "front" | "back";
  startingHole: number;
  groupId: string;
  owner: UserSummary;
  tee: TeeSnapshot;
  players: {
    slot: number;
    /** null for a guest */
    userId: string | null;
    name: string;
    status: "invited" | "declined" | "playing" | "finished" | "left";
  }[];
  startedAt: number;
};
export type GroupInvitationList = {
  items: GroupInvitation[];
};
