import { useEffect, useReducer, useState } from 'react';

import { useServices } from '@/components/shell/ServicesContext';
import { useForegroundListener } from '@/components/shell/useForegroundListener';
import type {
  SpeechPermissionStatus,
  SpeechRecognitionErrorCode,
} from '@/services/speechRecognition/types';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors/base';

export type SpeechError = Exclude<SpeechRecognitionErrorCode, 'interrupted'>;
export type SpeechFallbackReason = SpeechError | 'off';

type SpeechAccess = {
  /** Why speak mode runs as type mode. Absent when speech works or is not requested. */
  fallbackReason?: SpeechFallbackReason;
  permissionStatus?: SpeechPermissionStatus;
  /** True while speech is requested and the first `permissionStatus` has not arrived. */
  isPending: boolean;
  requestPermission: () => void;
  reportError: (error: SpeechError) => void;
  retry: () => void;
};

export function useSpeechAccess(isRequested: boolean): SpeechAccess {
  const { speechRecognition } = useServices();
  const { speechOn } = useAppSelector(selectSettings);
  const [permissionStatus, setPermissionStatus] = useState<SpeechPermissionStatus>();
  const [error, setError] = useState<SpeechError>();
  const [retryCount, incrementRetryCount] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isRequested || !speechOn) return;
    speechRecognition
      .getPermissionStatus()
      .then(setPermissionStatus, () => setError('unavailable'));
  }, [isRequested, speechOn, speechRecognition, retryCount]);

  function retry(): void {
    setError(undefined);
    incrementRetryCount();
  }

  // The permission may have been changed in the system settings.
  useForegroundListener((isForeground) => isForeground && retry());

  function findFallbackReason(): SpeechFallbackReason | undefined {
    if (!speechOn) return 'off';
    if (!speechRecognition.isAvailable()) return 'unavailable';
    return permissionStatus === 'denied' ? 'denied' : error;
  }

  const fallbackReason = isRequested ? findFallbackReason() : undefined;
  return {
    fallbackReason,
    permissionStatus,
    isPending: isRequested && !fallbackReason && !permissionStatus,
    requestPermission() {
      speechRecognition
        .requestPermission()
        .then(setPermissionStatus, () => setError('unavailable'));
    },
    reportError: setError,
    retry,
  };
}
