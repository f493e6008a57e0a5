import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../styles/measures';
import { Field } from '../common/Field';
import { PillChip } from '../common/PillChip';

interface Props<Value> {
  label: string;
  hint?: string;
  choices: { value: Value; label: string }[];
  selected: Value;
  onSelect(value: Value): void;
}

/** One line of chips that scrolls to the edges of its card. */
export function ChoiceField<Value>({
  label,
  hint,
  choices,
  selected,
  onSelect,
}: Props<Value>) {
  return (
    <Field label={label} hint={hint}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.line}
        contentContainerStyle={styles.chips}
      >
        {choices.map(choice => (
          <PillChip
            key={String(choice.value)}
            label={choice.label}
            selected={choice.value === selected}
            onPress={() => onSelect(choice.value)}
          />
        ))}
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.small, paddingHorizontal: spacing.gutter },
});
