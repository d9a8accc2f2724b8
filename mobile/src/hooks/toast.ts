import { setStringAsync } from 'expo-clipboard';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

import type { ToastMessage } from '../types/feedback';
import { createEmitter } from '../utils/emitter';
import { inBackground } from '../utils/tasks';

export const ToastContext = createContext(createEmitter<ToastMessage>());

export const useToast = (): ((message: ToastMessage) => void) => use(ToastContext).emit;

export function useCopy(): (text: string) => void {
  const { t } = useTranslation();
  const toast = useToast();
  return (text) =>
    inBackground(
      setStringAsync(text).then((isCopied) =>
        toast({ text: t(isCopied ? 'common.copied' : 'common.failed') }),
      ),
    );
}
