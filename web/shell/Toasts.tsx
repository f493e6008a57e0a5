import { Notifications } from '@mantine/notifications';

export function Toasts() {
  return (
    <Notifications
      position="bottom-left"
      containerWidth={360}
      autoClose={6000}
      limit={3}
    />
  );
}
