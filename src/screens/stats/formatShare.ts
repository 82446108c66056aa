import { formatPercent } from '@/utils/formatNumbers';

/** Like `formatPercent`, but one eagle in 360 holes is "<1%" and not "0%". */
export function formatShare(ratio: number): string {
  return ratio > 0 && ratio < 0.005 ? '<1%' : formatPercent(ratio);
}
