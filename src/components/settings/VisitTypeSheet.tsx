import { useVisitTypeForm } from '@molaro/client/account/useVisitTypeForm';
import type { VisitType } from '@molaro/core/api/visitTypes';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common/FormTextField';
import { FormSheet } from './FormSheet';

interface Props {
  visitType?: VisitType;
  onClose(): void;
}

export function VisitTypeSheet({ visitType, onClose }: Props) {
  const { t } = useTranslation();
  const { control, submission } = useVisitTypeForm(visitType, onClose);
  return (
    <FormSheet
      title={t(
        visitType ? 'account.visitTypes.edit' : 'account.visitTypes.add',
      )}
      submission={submission}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('account.visitTypes.name')}
      />
      <FormTextField
        control={control}
        name="minutes"
        label={t('account.visitTypes.minutes')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="price"
        label={t('account.visitTypes.price')}
        inputMode="decimal"
      />
    </FormSheet>
  );
}
