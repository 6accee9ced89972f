import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { DocumentReadError } from '@/store/persistence/documents';
import {
  reopenWithEntries,
  reopenWithoutDocument,
  tryOpenStore,
  type OpenResult,
} from '@/store/persistence/reopenStore';

import { PersistenceContext, type Persistence } from './PersistenceContext';
import { RecoveryScreen } from './RecoveryScreen';
import { useServices } from './ServicesContext';

export function StoreProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [result, setResult] = useState<OpenResult>();

  useEffect(() => {
    void tryOpenStore(services).then(setResult);
  }, [services]);

  useEffect(() => {
    if (result) hideSplashScreen();
  }, [result]);

  if (!result) return null;

  if (result instanceof DocumentReadError) {
    return (
      <RecoveryScreen
        error={result}
        onRetry={() => tryOpenStore(services).then(setResult)}
        onStartAgain={() => reopenWithoutDocument(services, result.key).then(setResult)}
      />
    );
  }

  const persistence: Persistence = {
    flush: result.flush,
    async replaceDocuments(createEntries) {
      const reopenResult = await reopenWithEntries(services, result, createEntries);
      if (reopenResult) setResult(reopenResult);
      return reopenResult !== undefined;
    },
  };
  return (
    <Provider store={result.store}>
      <PersistenceContext value={persistence}>{children}</PersistenceContext>
    </Provider>
  );
}
