import { calculateMean, type CourseIntel, type HoleAverage } from '@tap-in/golf-rules';

import { useAppTheme } from '@/theme';

interface HoleColor {
  label: string;
  fill: string;
  text: string;
}

interface HoleColors {
  legend: HoleColor[];
  getHoleColor: (hole: HoleAverage) => HoleColor;
}

/** One color scale for the chart and the map, relative to the golfer's own average on the course. */
export function useHoleColors({ holes, costliestHoles }: CourseIntel): HoleColors {
  const { colors, mapColors, scoreColors } = useAppTheme();
  const meanToPar = calculateMean(holes.map(({ averageToPar }) => averageToPar)) ?? 0;
  const costliest = { label: 'Costliest', fill: scoreColors.birdie, text: scoreColors.onMark };
  const harder = { label: 'Harder for you', fill: colors.gold, text: colors.onGold };
  const easier = { label: 'Easier for you', fill: mapColors.green, text: colors.onBall };

  return {
    legend: [costliest, harder, easier],
    getHoleColor(hole) {
      if (costliestHoles.includes(hole)) return costliest;
      return hole.averageToPar > meanToPar ? harder : easier;
    },
  };
}
