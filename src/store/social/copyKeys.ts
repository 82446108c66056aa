// Keys of offline copies. A resource's key is the prefix of its parts' keys, so one deletion covers them.

export const FEED_COPY_KEY = 'feed';
export const POST_COPY_PREFIX = 'post:';

export function getPostCopyKey(roundId: string, part = ''): string {
  return `${POST_COPY_PREFIX}${roundId}:${part}`;
}

export function getGolferCopyKey(userId: string, part = ''): string {
  return `golfer:${userId}:${part}`;
}
