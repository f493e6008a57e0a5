import type { Decisions } from '@molaro/client/calendar/decisions';
import type { Appointment } from '@molaro/core/api/appointments';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/measures';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { AnswerButtons } from './AnswerButtons';
import { AppointmentSummary } from './AppointmentSummary';

interface Props {
  appointment: Appointment;
  decisions: Decisions;
}

export function InboxCard({ appointment, decisions }: Props) {
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable
        onPress={() =>
          navigation.navigate('DentistAppointment', {
            appointmentId: appointment.id,
          })
        }
        style={styles.summary}
      >
        <AppointmentSummary appointment={appointment} />
      </Touchable>
      <AnswerButtons appointment={appointment} decisions={decisions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.medium },
});
