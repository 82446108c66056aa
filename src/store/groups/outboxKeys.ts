/** The outbox key of a change to one member. Without `userId` it is the prefix of all of a group's. */
export function getMemberOutboxKey(groupId: string, userId = ''): string {
  return `groupMembers/${groupId}/${userId}`;
}
