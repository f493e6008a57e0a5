import {
  Anchor,
  Card,
  Group,
  SimpleGrid,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import { useDecisions } from '@molaro/client/calendar/decisions';
import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import {
  inboxLists,
  useInbox,
  type InboxList,
} from '@molaro/client/calendar/useInbox';
import type { Appointment } from '@molaro/core/api/appointments';
import { useTranslation } from 'react-i18next';
import { FailureAlert } from '../common/FailureAlert';
import { PagedView } from '../common/PagedView';
import { useToasts } from '../common/useToasts';
import { DecisionDialog } from './DecisionDialog';
import classes from './Inbox.module.css';
import { InboxCard } from './InboxCard';

export function Inbox({ onOpen }: { onOpen(appointment: Appointment): void }) {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const inbox = useInbox();
  const decisions = useDecisions(useToasts().showSuccess);
  const titleOf = (list: InboxList) =>
    words.counted(t(`calendar.${list}.title`), inbox[list]);
  const haveBothCards = inboxLists.every(list => inbox[list].data?.length);

  return (
    <Stack className={classes.inbox}>
      {decisions.acceptError && (
        <div className={classes.failure}>
          <FailureAlert error={decisions.acceptError} />
        </div>
      )}
      {inboxLists.map(list => (
        <Stack
          key={list}
          id={list}
          component="section"
          gap="xs"
          aria-label={t(`calendar.${list}.title`)}
        >
          <Group justify="space-between">
            <Title order={2} size="h3">
              {titleOf(list)}
            </Title>
            {list === 'requests' && haveBothCards && (
              <Anchor href="#toMark" size="sm" fw={600}>
                {titleOf('toMark')}
              </Anchor>
            )}
          </Group>
          <PagedView
            query={inbox[list]}
            empty={
              <Card>
                <Text fw={600} c="bright">
                  {t(`calendar.${list}.empty`)}
                </Text>
                <Text size="sm" c="dimmed">
                  {t(`calendar.${list}.hint`)}
                </Text>
              </Card>
            }
          >
            {appointments => (
              <SimpleGrid minColWidth="14.5rem" spacing="sm">
                {appointments.map(appointment => (
                  <InboxCard
                    key={appointment.id}
                    appointment={appointment}
                    decisions={decisions}
                    onOpen={() => onOpen(appointment)}
                  />
                ))}
              </SimpleGrid>
            )}
          </PagedView>
        </Stack>
      ))}
      {decisions.unconfirmed && (
        <DecisionDialog
          decision={decisions.unconfirmed}
          onClose={decisions.dismiss}
        />
      )}
    </Stack>
  );
}
