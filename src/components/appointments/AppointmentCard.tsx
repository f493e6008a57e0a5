import type { Appointment } from '@molaro/core/api/appointments';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/measures';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Touchable } from '../common/Touchable';
import { AppointmentActions } from './AppointmentActions';
import { DentistRow } from './DentistRow';
import { VisitFacts } from './VisitFacts';

export function AppointmentCard({ appointment }: { appointment: Appointment }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable
        onPress={() =>
          navigation.navigate('PatientAppointment', {
            appointmentId: appointment.id,
          })
        }
        style={styles.summary}
      >
        <DentistRow dentist={appointment.dentist} showsChevron />
        <Divider />
        <VisitFacts appointment={appointment} />
      </Touchable>
      <AppointmentActions appointment={appointment} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.small },
});
