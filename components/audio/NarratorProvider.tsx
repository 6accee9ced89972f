import { createContext, useEffect, useMemo, useSyncExternalStore, type ReactNode } from 'react';

import { useServices } from '@/components/shell/ServicesContext';
import { useForegroundListener } from '@/components/shell/useForegroundListener';
import { useRequiredContext } from '@/components/shell/useRequiredContext';
import { useAppStore } from '@/store/hooks';

import { IsSpeakingContext } from './IsSpeakingContext';
import { createNarrator, type Narrator } from './narrator';
import { createEffectSound, createPhraseSound, type PhraseName } from './sounds';

const NarratorContext = createContext<Narrator | undefined>(undefined);

export function NarratorProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const store = useAppStore();
  const narrator = useMemo(() => createNarrator(services, store), [services, store]);
  const isSpeaking = useSyncExternalStore(narrator.subscribe, narrator.getIsSpeaking);
  useForegroundListener(narrator.setIsForeground);
  return (
    <NarratorContext value={narrator}>
      <IsSpeakingContext value={isSpeaking}>{children}</IsSpeakingContext>
    </NarratorContext>
  );
}

export function useNarrator(): Narrator {
  return useRequiredContext(NarratorContext, 'NarratorContext');
}

/** Has Otto say `phrase` when it appears or changes, and stop when the component unmounts. */
export function useSpokenPhrase(phrase: PhraseName | undefined, leadingEffect?: 'reward'): void {
  const narrator = useNarrator();
  useEffect(() => {
    if (!phrase) return;
    const effectSounds = leadingEffect ? [createEffectSound(leadingEffect)] : [];
    return narrator.play([...effectSounds, createPhraseSound(phrase)]);
  }, [narrator, phrase, leadingEffect]);
}
