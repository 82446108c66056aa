import type { Page } from '@playwright/test';
import { extractTeeSnapshot, type Round } from '@tap-in/golf-rules';
import { buildGroup, type GuestOptions } from '@tap-in/golf-rules/test';

import type { Session } from '@/services/api/api';

import { callApi, uploadRounds } from './api';
import { openScreen } from './fixtures';

export async function uploadGroup(owner: Session, ownerRound: Round, guests: GuestOptions[] = []) {
  const group = buildGroup(ownerRound, guests);
  await uploadRounds(owner, [ownerRound]);
  await callApi(owner, 'PUT', `/groups/${group.id}/scores`, group);
}

/** Invites `golfer` to the group of `round`, from the tee of `round`. */
export async function sendInvitation(owner: Session, golfer: Session, slot: number, round: Round) {
  const path = `/groups/${round.setup.groupId}/members/${golfer.account.id}`;
  await callApi(owner, 'PUT', path, { slot, tee: extractTeeSnapshot(round.setup) });
}

export async function addMember(owner: Session, golfer: Session, slot: number, round: Round) {
  await sendInvitation(owner, golfer, slot, round);
  await uploadRounds(golfer, [round]);
  await callApi(golfer, 'PUT', `/groups/${round.setup.groupId}/membership`, { roundId: round.id });
}

export async function openGroupSetup(page: Page) {
  await openScreen(page, 'CourseSearch');
  await page.getByRole('textbox').fill('Pebble Beach Golf Links');
  await page
    .getByRole('button', { name: /^Pebble Beach Golf Links/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Start group round' }).click();
}

export async function addGuest(page: Page, name: string, courseHandicap: string) {
  await page.getByRole('button', { name: 'Add guest' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await page.getByRole('textbox', { name: /^Course handicap/ }).fill(courseHandicap);
  await page.getByRole('button', { name: 'Add to group' }).click();
}

export async function inviteGolfer(page: Page, { account }: Session) {
  await page.getByRole('button', { name: 'Invite golfer' }).click();
  await page.getByRole('textbox', { name: 'Search by username' }).fill(account.username!);
  await page.getByRole('button', { name: `@${account.username}` }).click();
}
