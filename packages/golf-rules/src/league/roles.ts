export const LEAGUE_ROLES = ['none', 'pending', 'member', 'admin', 'owner'] as const;
export type LeagueRole = (typeof LEAGUE_ROLES)[number];

export function hasLeagueRole(role: LeagueRole, minimumRole: LeagueRole): boolean {
  return LEAGUE_ROLES.indexOf(role) >= LEAGUE_ROLES.indexOf(minimumRole);
}

/** An admin manages members and requests. Only the owner manages admins. */
export function canManageMember(managerRole: LeagueRole, memberRole: LeagueRole): boolean {
  return hasLeagueRole(managerRole, 'admin') && !hasLeagueRole(memberRole, managerRole);
}
