import type { ReactElement } from 'react';

import { useApp } from '@/src/hooks/useApp';
import type { Toast } from '@/src/state/toastStore';

import { Notice } from './Notice';

type Props = { toast: Toast };

export function ToastNotice({ toast: { message, action } }: Props): ReactElement {
  const { toasts } = useApp();

  function handlePress(): void {
    toasts.dismissToast();
    action?.onPress();
  }

  return <Notice message={message} actions={action ? [{ ...action, onPress: handlePress }] : []} />;
}
