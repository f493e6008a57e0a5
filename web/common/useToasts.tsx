import { notifications } from '@mantine/notifications';
import { useErrorText } from '@molaro/client/strings/useErrorText';
import { Check, X } from 'lucide-react';

export function useToasts() {
  const errorText = useErrorText();
  return {
    showSuccess(message: string) {
      notifications.show({ message, icon: <Check size={18} /> });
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
