import { statusColours } from '@molaro/client/palette';
import type { AppointmentStatus } from '@molaro/core/vocabulary';
import { useTranslation } from 'react-i18next';
import classes from './StatusChip.module.css';

export function StatusChip({ status }: { status: AppointmentStatus }) {
  const { t } = useTranslation();
  const { fill, stripe } = statusColours[status];
  return (
    <span
      className={classes.chip}
      style={{ background: fill, borderColor: stripe }}
    >
      {t(`status.${status}`)}
    </span>
  );
}
