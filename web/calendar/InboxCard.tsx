import { Card, Divider, Stack, UnstyledButton } from '@mantine/core';
import type { Decisions } from '@molaro/client/calendar/decisions';
import type { Appointment } from '@molaro/core/api/appointments';
import { AnswerButtons } from './AnswerButtons';
import { AppointmentFacts } from './AppointmentFacts';
import { PatientLine } from './PatientLine';

interface Props {
  appointment: Appointment;
  decisions: Decisions;
  onOpen(): void;
}

export function InboxCard({ appointment, decisions, onOpen }: Props) {
  return (
    <Card component="article">
      <Stack gap="sm" flex={1}>
        <UnstyledButton onClick={onOpen} bdrs="sm">
          <PatientLine patient={appointment.patient} detail="history" />
        </UnstyledButton>
        <Divider />
        <AppointmentFacts appointment={appointment} />
        <AnswerButtons appointment={appointment} decisions={decisions} />
      </Stack>
    </Card>
  );
}
