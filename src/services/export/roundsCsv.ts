import { calculateScorecard, calculateSum, summarizeRound, type Round } from '@tap-in/golf-rules';
import { unparse } from 'papaparse';

const MAX_HOLE_COUNT = 18;

/** Without it Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Applies to strings only. Papa Parse's default pattern misses a value of several lines. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

type CsvRow = Record<string, string | number | null>;

function createHoleColumns(round: Round): CsvRow {
  const { holes } = calculateScorecard(round);
  const pickedUpHoles = holes.filter((hole) => hole.isPickedUp);
  const scores = Array.from({ length: MAX_HOLE_COUNT }, (_, index) => [
    `Hole ${index + 1}`,
    holes.find((hole) => hole.number === index + 1)?.gross ?? null,
  ]);
  return {
    ...Object.fromEntries(scores),
    'Picked up on': pickedUpHoles.map((hole) => hole.number).join(' '),
  };
}

function convertToRow(round: Round): CsvRow {
  const summary = summarizeRound(round);
  const { fairways, greens } = summary.tallies;
  const fairwayCount = calculateSum(Object.values(fairways));
  return {
    Date: summary.localDate,
    Course: summary.courseName,
    Tee: summary.teeName,
    Status: round.progress.status,
    Holes: summary.holeCount,
    'Holes scored': summary.scoredHoleCount,
    Par: summary.par,
    Rating: summary.rating,
    Slope: summary.slope,
    Gross: summary.gross,
    'To par': summary.toPar,
    'Course handicap': summary.courseHandicap,
    Net: summary.net,
    'Adjusted gross': summary.adjustedGross,
    Differential: summary.differential,
    Putts: summary.putts,
    'Fairways hit': fairwayCount > 0 ? fairways.hit : null,
    'Fairways tracked': fairwayCount,
    'Greens in regulation': greens.holeCount > 0 ? greens.successCount : null,
    'Greens tracked': greens.holeCount,
    ...createHoleColumns(round),
    Note: round.sharing.note,
  };
}

/** One row per round. A value that was not entered is an empty cell. */
export function formatRoundsCsv(rounds: readonly Round[]): string {
  return BYTE_ORDER_MARK + unparse(rounds.map(convertToRow), { escapeFormulae: FORMULA_PATTERN });
}
