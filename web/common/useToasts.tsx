import { notifications } from '@mantine/notifications';
import { useErrorText } from '@molaro/client/strings/useErrorText';
import { Check, X } from 'lucide-react';

export function useToasts() {
  const errorText = useErrorText();
  return {
    showSuccess(message: string) {
      // With its text for an id, a repeated toast shows once.
      notifications.show({
        id: message,
        message,
        autoClose: 3000,
        icon: <Check size={18} />,
      });
    },
    /** For what a call rejected with. */
    showFailure(error: unknown) {
      notifications.show({
        message: errorText.ofFailure(error),
        color: 'red',
        icon: <X size={18} />,
      });
    },
  };
}
