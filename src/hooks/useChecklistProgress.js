import { useMemo } from 'react';
import { getChecklistProgress } from '../utils/checklist';
import { useAccountState } from './useAccount';

/**
 * Every count is 0 before the first load.
 *
 * @returns {{
 *   doneCount: number, totalCount: number,
 *   categories: { category: string, doneCount: number, totalCount: number }[],
 * }}
 */
export function useChecklistProgress() {
  const entries = useAccountState((state) => state.checklist);
  return useMemo(() => getChecklistProgress(entries ?? []), [entries]);
}
