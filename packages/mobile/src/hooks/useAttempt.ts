// Runs a write. A failure is not queued: a toast says why, and offers a retry.

import { useState } from 'react';
import Toast from 'react-native-toast-message';
import { problemOf, type Problem } from '../helpers/problem';
import { useWording } from './useWording';

const WORTH_A_RETRY: Problem[] = [
  'unreachable',
  'unavailable',
  'internal',
  'invalid_token',
];

export interface ToastAction {
  label: string;
  onPress(): void;
}

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'note',
    text1: message,
    props: { action },
    visibilityTime: action ? 8000 : 3500,
  });
}

interface Attempt {
  busy: boolean;
  attempt(work: () => Promise<unknown>): void;
}

export function useAttempt(): Attempt {
  const { t } = useWording();
  const [busy, setBusy] = useState(false);

  function attempt(work: () => Promise<unknown>): void {
    setBusy(true);
    work()
      .catch((error: unknown) => {
        const problem = problemOf(error);
        const retry = {
          label: t('common.retry'),
          onPress: () => attempt(work),
        };
        showToast(
          t(`problems.${problem}`),
          WORTH_A_RETRY.includes(problem) ? retry : undefined
        );
      })
      .finally(() => setBusy(false));
  }

  return { busy, attempt };
}
