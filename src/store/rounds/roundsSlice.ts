import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { summarizeRound, type Round, type RoundSummary } from '@tap-in/golf-rules';

export interface RoundsState {
  /** Every open round, and the finished ones that a screen has asked for. */
  loadedRounds: Record<string, Round>;
  /** Every finished round. */
  summaries: Record<string, RoundSummary>;
  /** Edits that the screen already shows and SQLite has yet to commit. */
  pendingEditCounts: Record<string, number>;
}

function indexById<Item extends { id: string }>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

export function createRoundsState(openRounds: Round[], summaries: RoundSummary[]): RoundsState {
  return {
    loadedRounds: indexById(openRounds),
    summaries: indexById(summaries),
    pendingEditCounts: {},
  };
}

export function isRoundOpen({ progress }: Round): boolean {
  return progress.status === 'active' || progress.status === 'saved';
}

function updateSummary(state: RoundsState, round: Round): void {
  if (round.progress.status === 'finished') {
    state.summaries[round.id] = summarizeRound(round);
  } else if (round.progress.status === 'deleted') {
    delete state.summaries[round.id];
  }
}

export const roundsSlice = createSlice({
  name: 'rounds',
  initialState: createRoundsState([], []),
  reducers: {
    addLoadedRound(state, { payload: round }: PayloadAction<Round>) {
      state.loadedRounds[round.id] ??= round;
    },

    beginRoundEdit(state, { payload: round }: PayloadAction<Round>) {
      state.pendingEditCounts[round.id] = (state.pendingEditCounts[round.id] ?? 0) + 1;
      state.loadedRounds[round.id] = round;
      updateSummary(state, round);
    },

    endRoundEdit(state, { payload: roundId }: PayloadAction<string>) {
      state.pendingEditCounts[roundId] = (state.pendingEditCounts[roundId] ?? 1) - 1;
    },

    /** Skips a round with pending edits: the last of them delivers a version that includes this one. */
    receiveStoredRounds(state, { payload: rounds }: PayloadAction<Round[]>) {
      for (const round of rounds.filter(({ id }) => !state.pendingEditCounts[id])) {
        const loadedRound = original(state)?.loadedRounds[round.id];
        // Keeping the references of unchanged parts spares the screen a render after each sync.
        const sharedRound: Round = copyWithStructuralSharing(loadedRound, round);
        if (sharedRound === loadedRound) continue;

        if (loadedRound || isRoundOpen(round)) state.loadedRounds[round.id] = sharedRound;
        updateSummary(state, round);
      }
    },
  },
});

export const { addLoadedRound, beginRoundEdit, endRoundEdit, receiveStoredRounds } =
  roundsSlice.actions;
