import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import type { ProfileId } from '@/domain/profileIndex';
import { DocumentReadError } from '@/store/persistence/documents';
import { reopenWithEntries, tryOpenStore, type OpenResult } from '@/store/persistence/reopenStore';
import { selectProfileId } from '@/store/selectors/base';

import { PersistenceContext, type Persistence } from './PersistenceContext';
import { RecoveryScreen } from './RecoveryScreen';
import { useServices } from './ServicesContext';

export function StoreProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [result, setResult] = useState<OpenResult>();
  const [previousProfileId, setPreviousProfileId] = useState<ProfileId>();
  const isReopening = useRef(false);

  useEffect(() => {
    void tryOpenStore(services).then(setResult);
  }, [services]);

  useEffect(() => {
    if (result) hideSplashScreen();
  }, [result]);

  if (!result) return null;

  if (result instanceof DocumentReadError) {
    return <RecoveryScreen key={result.key} error={result} onReopened={setResult} />;
  }

  const persistence: Persistence = {
    previousProfileId,
    flush: result.flush,
    async replaceDocuments(createEntries) {
      // An overlapping call would overwrite the new documents with those of the closed store.
      if (isReopening.current) return false;
      isReopening.current = true;
      const reopenResult = await reopenWithEntries(services, result, createEntries).finally(() => {
        isReopening.current = false;
      });
      if (!reopenResult) return false;
      setPreviousProfileId(selectProfileId(result.store.getState()));
      setResult(reopenResult);
      return true;
    },
  };
  return (
    <Provider store={result.store}>
      <PersistenceContext value={persistence}>{children}</PersistenceContext>
    </Provider>
  );
}
