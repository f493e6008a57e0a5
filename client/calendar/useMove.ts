import { objectionToReschedule } from '@molaro/core/appointmentRules';
import { useState } from 'react';
import { useClient } from '../clientContext';
import { useEditAppointment } from '../queries/appointments';
import { showInCalendars } from '../queries/calendar';
import { useErrorText } from '../strings/useErrorText';
import type { Move } from './entries';

interface Outcomes {
  onMoved(): void;
  onRefused(reason: string): void;
}

export type Mover = ReturnType<typeof useMove>;

/** A dropped appointment waits for confirmation, since moving it texts the patient. */
export function useMove({ onMoved, onRefused }: Outcomes) {
  const { clock, queryClient } = useClient();
  const errorText = useErrorText();
  const save = useEditAppointment();
  const [move, setMove] = useState<Move | null>(null);

  function propose(proposal: Move) {
    const objection = objectionToReschedule(
      proposal.appointment,
      proposal.to.startAt,
      clock.now(),
    );
    if (objection) {
      onRefused(errorText.ofCode(objection));
    } else {
      setMove(proposal);
    }
  }

  function confirm({ appointment: { id, version }, to }: Move) {
    save.mutate(
      { id, version, ...to },
      {
        onSuccess: moved => {
          showInCalendars(queryClient, moved);
          onMoved();
        },
        onError: error => onRefused(errorText.ofFailure(error)),
        onSettled: () => setMove(null),
      },
    );
  }

  return {
    move,
    propose,
    confirm,
    dismiss: () => setMove(null),
    isSaving: save.isPending,
  };
}
