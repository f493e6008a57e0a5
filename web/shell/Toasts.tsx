import { Notifications } from '@mantine/notifications';
import classes from './Toasts.module.css';

export function Toasts() {
  return (
    <Notifications
      position="bottom-left"
      containerWidth={360}
      autoClose={6000}
      limit={3}
      className={classes.toasts}
    />
  );
}
