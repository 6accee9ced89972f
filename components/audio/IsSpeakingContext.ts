import { createContext, use } from 'react';

export const IsSpeakingContext = createContext(false);

export function useIsSpeaking(): boolean {
  return use(IsSpeakingContext);
}
