import { notifications } from '@mantine/notifications';
import { useErrorText } from '@molaro/client/strings/useErrorText';
import { Check, X } from 'lucide-react';

function showSuccess(message: string) {
  // With its text for an id, a repeated toast shows once.
  notifications.show({
    id: message,
    message,
    autoClose: 3000,
    icon: <Check size={18} />,
  });
}

function showProblem(message: string) {
  notifications.show({ message, color: 'red', icon: <X size={18} /> });
}

export function useToasts() {
  const errorText = useErrorText();
  return {
    showSuccess,
    showProblem,
    /** For what a call rejected with. */
    showFailure: (error: unknown) => showProblem(errorText.ofFailure(error)),
  };
}
