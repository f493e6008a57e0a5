import { Modal, SimpleGrid } from '@mantine/core';
import { useVisitTypeForm } from '@molaro/client/account/useVisitTypeForm';
import type { VisitType } from '@molaro/core/api/visitTypes';
import { useTranslation } from 'react-i18next';
import { Form } from '../account/Form';
import { FormInput } from '../account/FormInput';
import { SubmitButton } from '../account/SubmitButton';

interface FormProps {
  visitType?: VisitType;
  onClose(): void;
}

export function VisitTypeDialog({
  opened,
  visitType,
  onClose,
}: FormProps & { opened: boolean }) {
  const { t } = useTranslation();
  return (
    <Modal
      opened={opened}
      onClose={onClose}
      closeOnClickOutside={false}
      title={t(
        visitType ? 'account.visitTypes.edit' : 'account.visitTypes.add',
      )}
    >
      <VisitTypeForm visitType={visitType} onClose={onClose} />
    </Modal>
  );
}

function VisitTypeForm({ visitType, onClose }: FormProps) {
  const { t } = useTranslation();
  const { control, submission } = useVisitTypeForm(visitType, onClose);
  return (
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
  );
}
