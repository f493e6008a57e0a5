import { SimpleGrid } from '@mantine/core';
import { useVisitTypeForm } from '@molaro/client/account/useVisitTypeForm';
import type { VisitType } from '@molaro/core/api/visitTypes';
import { useTranslation } from 'react-i18next';
import { Form } from '../common/Form';
import { FormDialog } from '../common/FormDialog';
import { FormInput } from '../common/FormInput';
import { SubmitButton } from '../common/SubmitButton';

interface Props {
  visitType?: VisitType;
  onClose(): void;
}

export function VisitTypeDialog({ visitType, onClose }: Props) {
  const { t } = useTranslation();
  const { control, submission } = useVisitTypeForm(visitType, onClose);
  return (
    <FormDialog
      title={t(
        visitType ? 'account.visitTypes.edit' : 'account.visitTypes.add',
      )}
      hasChanges={submission.hasChanges}
      onClose={onClose}
    >
      <Form onSubmit={submission.submit}>
        <FormInput
          control={control}
          name="name"
          autoComplete="off"
          data-autofocus
          label={t('account.visitTypes.name')}
        />
        <SimpleGrid cols={2}>
          <FormInput
            control={control}
            name="minutes"
            inputMode="numeric"
            label={t('account.visitTypes.minutes')}
          />
          <FormInput
            control={control}
            name="price"
            inputMode="decimal"
            label={t('account.visitTypes.price')}
          />
        </SimpleGrid>
        <SubmitButton submission={submission}>{t('common.save')}</SubmitButton>
      </Form>
    </FormDialog>
  );
}
