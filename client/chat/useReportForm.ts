import type { ReportBody } from '@molaro/core/api/chat';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useClient } from '../clientContext';
import { useIsOffline } from '../state/clientState';

export function useReportForm(conversationId: string, onSent: () => void) {
  const { api } = useClient();
  const isOffline = useIsOffline();
  const [reason, choose] = useState<ReportBody['reason'] | null>(null);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (body: ReportBody) => api.chat.report(conversationId, body),
    onSuccess: onSent,
  });

  return {
    reason,
    choose,
    canSend: reason !== null && !isOffline,
    send: () => reason && mutate({ reason }),
    isPending,
    error,
  };
}
