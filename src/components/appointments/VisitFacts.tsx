import { useFormats } from '@molaro/client/formats/useFormats';
import type { Appointment } from '@molaro/core/api/appointments';
import Info from 'lucide-react-native/icons/info';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoveNotice } from '../booking/MoveNotice';
import { DateTimeRows } from '../common/DateTimeRows';
import { InfoRow } from '../common/InfoRow';
import { Notice } from '../common/Notice';
import { StatusChip } from '../common/StatusChip';

export function VisitFacts({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { patient, visitType, status, timezone, replacesStartAt } = appointment;
  return (
    <>
      <View>
        <DateTimeRows visit={appointment} timezone={timezone} />
        {patient.kind === 'family' && (
          <InfoRow
            icon={User}
            label={t('booking.visitFor')}
            value={formats.personName(patient.fullName, patient.deleted)}
          />
        )}
        {visitType && (
          <InfoRow
            icon={Stethoscope}
            label={t('booking.visit')}
            value={formats.visitType(visitType)}
          />
        )}
        <InfoRow
          icon={Info}
          label={t('common.status')}
          value={<StatusChip status={status} />}
        />
      </View>
      {status === 'requested' && replacesStartAt && (
        <MoveNotice currentStartAt={replacesStartAt} timezone={timezone} />
      )}
      {appointment.moveRequestId && <Notice text={t('booking.movePending')} />}
      {appointment.replacedById && <Notice text={t('booking.wasMoved')} />}
    </>
  );
}
