import {
  dentistSetupSteps,
  type DentistSetupStep,
} from '@molaro/client/account/setup';
import { palette } from '@molaro/client/palette';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/measures';
import { AppText } from '../common/AppText';

export function SetupProgress({ step }: { step: DentistSetupStep }) {
  const { t } = useTranslation();
  const number = dentistSetupSteps.indexOf(step) + 1;
  return (
    <View>
      <View style={styles.bars}>
        {dentistSetupSteps.map((name, index) => (
          <View
            key={name}
            style={[styles.bar, index < number && styles.reached]}
          />
        ))}
      </View>
      <AppText variant="caption" colour="secondary">
        {t('account.setup.step', { number, total: dentistSetupSteps.length })}
      </AppText>
      <AppText role="heading" variant="heading" colour="heading">
        {t(`account.setup.steps.${step}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    gap: spacing.tiny,
    marginBottom: spacing.medium,
  },
  bar: {
    flex: 1,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: palette.card,
  },
  reached: { backgroundColor: palette.action },
});
