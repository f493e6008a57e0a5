import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { SettingsRow } from '../common/SettingsRow';
import { Sheet } from '../common/Sheet';

/** A block of several weeks can have hundreds of visits in its way. */
const PAGE_SIZE = 20;

interface Props {
  visits: { id: string; patientName: string; period: string }[];
  onOpen(appointmentId: string): void;
  onClose(): void;
}

export function InTheWaySheet({ visits, onOpen, onClose }: Props) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <Sheet visible title={t('calendar.block.action')} onClose={onClose}>
      <Notice tone="warning" text={t('calendar.block.inTheWay')} />
      {visits.slice(0, shownCount).map(({ id, patientName, period }) => (
        <SettingsRow
          key={id}
          icon={User}
          label={patientName}
          hint={period}
          onPress={() => onOpen(id)}
        />
      ))}
      {visits.length > shownCount && (
        <Button
          variant="plain"
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
