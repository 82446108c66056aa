import type { api, Notification } from '@/services/api/api';

interface NotificationKind {
  /** The sentence after the actor's name. */
  describe: (subjectName: string) => string;
  /** The cached responses that the event makes stale. */
  staleTags: Parameters<typeof api.util.invalidateTags>[0];
}

export const NOTIFICATION_KINDS: Record<Notification['kind'], NotificationKind> = {
  follow_request: { describe: () => 'asked to follow you', staleTags: ['Follows', 'Profiles'] },
  new_follower: { describe: () => 'started following you', staleTags: ['Follows', 'Profiles'] },
  follow_accepted: {
    describe: () => 'approved your follow request',
    staleTags: ['Follows', 'Profiles', 'Posts', 'Leagues'],
  },
  kudos: {
    describe: (courseName) => `gave you kudos for your round at ${courseName}`,
    staleTags: ['Comments'],
  },
  comment: {
    describe: (courseName) => `commented on your round at ${courseName}`,
    staleTags: ['Comments'],
  },
  group_invitation: {
    describe: (courseName) => `invited you to a group round at ${courseName}`,
    staleTags: ['Groups'],
  },
  league_request: {
    describe: (leagueName) => `asked to join ${leagueName}`,
    staleTags: ['Leagues'],
  },
  league_approval: {
    describe: (leagueName) => `approved your request to join ${leagueName}`,
    staleTags: ['Leagues'],
  },
};

/** What the actor did, as in "started following you". */
export function describeNotificationEvent({ kind, subjectName }: Notification): string {
  return NOTIFICATION_KINDS[kind].describe(subjectName ?? '');
}
