import { createContext } from 'react';

import { useRequiredContext } from '@/components/shell/useRequiredContext';

/** Runs `task`, whose system dialog may background the app, without locking the parent screens. */
export type RunSystemDialog = <Result>(task: () => Promise<Result>) => Promise<Result>;

export const SystemDialogContext = createContext<RunSystemDialog | undefined>(undefined);

export function useSystemDialog(): RunSystemDialog {
  return useRequiredContext(SystemDialogContext, 'SystemDialogContext');
}
