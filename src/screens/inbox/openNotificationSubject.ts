import type { StackNavigationProp } from '@react-navigation/stack';

import type { StackRoutes } from '@/navigation/routes';
import type { Notification } from '@/services/api/api';

export function openNotificationSubject(
  navigation: Pick<StackNavigationProp<StackRoutes>, 'navigate'>,
  { kind, actor, subjectId }: Notification,
): void {
  // A follow kind has no `subjectId`, since its subject is the actor.
  const id = subjectId ?? actor.id;
  const openProfile = (): void => navigation.navigate('GolferProfile', { userId: id });
  const openPost = (): void => navigation.navigate('Post', { roundId: id, section: 'comments' });

  const actionsByKind: Record<Notification['kind'], () => void> = {
    follow_request: () => navigation.navigate('FollowRequests'),
    new_follower: openProfile,
    follow_accepted: openProfile,
    kudos: openPost,
    comment: openPost,
    group_invitation: () => navigation.navigate('GroupInvitation', { groupId: id }),
    league_request: () => navigation.navigate('LeagueMembers', { leagueId: id }),
    league_approval: () => navigation.navigate('League', { leagueId: id }),
  };
  actionsByKind[kind]();
}
