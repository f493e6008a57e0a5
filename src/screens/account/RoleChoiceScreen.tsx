import { useSignOut } from '@molaro/client/account/leaving';
import { useUser } from '@molaro/client/state/clientState';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '../../assets/drawings/Drawing';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { ScrollScreen } from '../../components/common/Screen';
import { Touchable } from '../../components/common/Touchable';
import { spacing } from '../../styles/measures';
import { surfaces } from '../../styles/surfaces';

const choices = [
  { role: 'patient', drawing: 'search', screen: 'PatientSetup' },
  { role: 'dentist', drawing: 'calendar', screen: 'DentistSetup' },
] as const;

export function RoleChoiceScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useUser()?.email;
  const { signOut } = useSignOut();

  return (
    <ScrollScreen>
      <View>
        <AppText role="heading" variant="heading" colour="heading" centred>
          {t('account.setup.roleQuestion')}
        </AppText>
        <AppText variant="small" colour="secondary" centred>
          {t('account.setup.roleIsFinal')}
        </AppText>
      </View>
      {choices.map(({ role, drawing, screen }) => (
        <Touchable
          key={role}
          onPress={() => navigation.navigate(screen)}
          style={styles.choice}
        >
          <Drawing name={drawing} />
          <AppText variant="subheading" colour="action">
            {t(`account.setup.${role}`)}
          </AppText>
          <AppText variant="small" colour="secondary" centred>
            {t(`account.setup.${role}Hint`)}
          </AppText>
        </Touchable>
      ))}
      <View>
        <AppText variant="small" colour="secondary" centred>
          {t('account.setup.signedInAs', { email })}
        </AppText>
        <ButtonRow>
          <Button
            variant="plain"
            compact
            label={t('account.signOut.action')}
            onPress={signOut}
          />
          <Button
            variant="plain"
            compact
            label={t('account.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </ButtonRow>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  choice: {
    ...surfaces.card,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.medium,
  },
});
