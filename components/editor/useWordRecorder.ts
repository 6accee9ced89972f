import noop from 'lodash/noop';
import { useEffect, useRef, useState } from 'react';

import { useNarrator } from '@/components/audio/NarratorProvider';
import { useServices } from '@/components/shell/ServicesContext';
import { useForegroundListener } from '@/components/shell/useForegroundListener';
import { useAppDispatch } from '@/store/hooks';
import { saveRecording } from '@/store/thunks/lists';

const MAX_RECORDING_MS = 5000;

type RecorderStatus = 'idle' | 'busy' | 'recording' | 'denied' | 'failed';

type WordRecorder = {
  status: RecorderStatus;
  startRecording: () => void;
  stopRecording: () => void;
};

/** Records until stopped, for at most `MAX_RECORDING_MS`, and never after unmounting or backgrounding. */
export function useWordRecorder(onRecorded: (fileName: string) => void): WordRecorder {
  const dispatch = useAppDispatch();
  const narrator = useNarrator();
  const { recorder } = useServices();
  const [status, setStatus] = useState<RecorderStatus>('idle');
  const resolveStop = useRef<() => void>(noop);
  const isMounted = useRef(true);

  function stopRecording(): void {
    resolveStop.current();
  }

  function waitForStop(): Promise<void> {
    return new Promise((resolve) => {
      resolveStop.current = resolve;
      setTimeout(resolve, isMounted.current ? MAX_RECORDING_MS : 0);
    });
  }

  async function recordWord(): Promise<RecorderStatus> {
    narrator.stop();
    setStatus('busy');
    if (!(await recorder.requestPermission())) return 'denied';
    if (!isMounted.current) return 'idle';
    await recorder.start();
    setStatus('recording');
    await waitForStop();
    const content = await recorder.stop();
    if (isMounted.current) onRecorded(dispatch(saveRecording(content)));
    return 'idle';
  }

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      resolveStop.current();
    };
  }, []);
  useForegroundListener((isForeground) => !isForeground && stopRecording());

  return {
    status,
    startRecording: () => void recordWord().then(setStatus, () => setStatus('failed')),
    stopRecording,
  };
}
