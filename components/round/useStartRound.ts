import { router } from 'expo-router';

import { useAppDispatch } from '@/store/hooks';
import type { RoundRequest } from '@/store/thunks/planRound';
import { startRound } from '@/store/thunks/startRound';

/** With `replace`, the round takes the calling screen's place in the history. */
export function useStartRound(
  navigationMethod: 'navigate' | 'replace' = 'navigate',
): (request: RoundRequest) => void {
  const dispatch = useAppDispatch();
  return (request) => {
    if (dispatch(startRound(request))) router[navigationMethod]('/round');
  };
}
