import { palette } from '@molaro/client/palette';
import type { DentistDetail } from '@molaro/core/api/dentists';
import type { VisitType } from '@molaro/core/api/visitTypes';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../styles/measures';
import { Field } from '../common/Field';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { VisitTypeRow } from './VisitTypeRow';

interface Props {
  dentist: DentistDetail;
  selected: VisitType | undefined;
  onSelect(visitTypeId: string | undefined): void;
}

export function VisitTypePicker({ dentist, selected, onSelect }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const standardVisit = {
    id: undefined,
    name: t('booking.standardVisit'),
    minutes: dentist.slotMinutes,
    price: null,
  };

  if (dentist.visitTypes.length === 0) {
    return null;
  }
  return (
    <Field label={t('booking.visitType')}>
      <Touchable
        accessibilityHint={t('booking.chooseVisitType')}
        onPress={() => setIsOpen(true)}
        style={styles.option}
      >
        <VisitTypeRow visitType={selected ?? standardVisit} />
        <ChevronDown size={22} color={palette.action} />
      </Touchable>
      <Sheet
        visible={isOpen}
        title={t('booking.chooseVisitType')}
        onClose={() => setIsOpen(false)}
      >
        {[standardVisit, ...dentist.visitTypes].map(visitType => {
          const isSelected = visitType.id === selected?.id;
          const Mark = isSelected ? CircleCheck : Circle;
          return (
            <Touchable
              key={visitType.id ?? visitType.name}
              aria-selected={isSelected}
              onPress={() => {
                setIsOpen(false);
                onSelect(visitType.id);
              }}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Mark
                size={22}
                color={isSelected ? palette.action : palette.placeholder}
              />
              <VisitTypeRow visitType={visitType} />
            </Touchable>
          );
        })}
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.medium,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.control,
  },
  selected: { borderColor: palette.action, backgroundColor: palette.iconTile },
});
