import { Group, Switch, TextInput } from '@mantine/core';
import { blockEdges, useBlockForm } from '@molaro/client/calendar/useBlockForm';
import type { TimeDraft } from '@molaro/client/calendar/visitTime';
import { useErrorText } from '@molaro/client/strings/useErrorText';
import type { Block } from '@molaro/core/api/calendar';
import { MAX_REASON_LENGTH } from '@molaro/core/limits';
import { useTranslation } from 'react-i18next';
import { Form } from '../common/Form';
import { FormDialog } from '../common/FormDialog';
import { SubmitButton } from '../common/SubmitButton';
import { TimeInput } from '../common/TimeInput';
import { useToasts } from '../common/useToasts';
import { InTheWayList } from './InTheWayList';

interface Props {
  draft: TimeDraft;
  isCovered: boolean;
  onOpenAppointment(id: string): void;
  onBlocked(block: Block): void;
  onClose(): void;
}

export function BlockDialog({
  draft,
  isCovered,
  onOpenAppointment,
  onBlocked,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const toasts = useToasts();
  const { form, edges, isWholeDays, submit, save, inTheWay } = useBlockForm(
    draft,
    block => {
      toasts.showSuccess(t('calendar.block.done'));
      onBlocked(block);
    },
  );
  const { dirtyFields, errors } = form.formState;

  return (
    <FormDialog
      title={t('calendar.block.action')}
      hasChanges={dirtyFields.note}
      isCovered={isCovered}
      onClose={onClose}
    >
      <Form onSubmit={submit}>
        <Switch
          data-autofocus
          label={t('calendar.block.wholeDays')}
          {...form.register('isWholeDays')}
        />
        {blockEdges.map(edge => {
          const { value, onChange, dateError, timeError } = edges[edge];
          return (
            <Group key={edge} grow align="flex-start" gap="sm">
              <TextInput
                type="date"
                label={t(`calendar.block.${edge}.date`)}
                value={value.date}
                error={errorText.ofField(dateError)}
                onChange={({ target }) =>
                  onChange({ ...value, date: target.value })
                }
              />
              {!isWholeDays && (
                <TimeInput
                  label={t(`calendar.block.${edge}.time`)}
                  value={value.time}
                  error={errorText.ofField(timeError)}
                  onChange={({ target }) =>
                    onChange({ ...value, time: target.value })
                  }
                />
              )}
            </Group>
          );
        })}
        <TextInput
          label={t('calendar.block.note')}
          placeholder={t('calendar.noteHint')}
          autoComplete="off"
          maxLength={MAX_REASON_LENGTH}
          error={errorText.ofField(errors.note)}
          {...form.register('note')}
        />
        {inTheWay && (
          <InTheWayList visits={inTheWay} onOpen={onOpenAppointment} />
        )}
        <SubmitButton
          ml="auto"
          submission={{
            isPending: save.isPending,
            error: inTheWay ? null : save.error,
          }}
        >
          {t('calendar.block.action')}
        </SubmitButton>
      </Form>
    </FormDialog>
  );
}
