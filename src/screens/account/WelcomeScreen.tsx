import { palette } from '@molaro/client/palette';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Logo } from '../../assets/drawings/Logo';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { spacing } from '../../styles/measures';

export function WelcomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen headerless footer={<WaysIn />}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.brand}
      >
        <Logo size={104} />
        <AppText role="heading" variant="display" colour="heading">
          {t('common.appName')}
        </AppText>
        <AppText variant="lead" centred>
          {t('account.welcome.tagline')}
        </AppText>
      </ScrollView>
      <Svg
        aria-hidden
        width="100%"
        height={48}
        viewBox="0 0 390 48"
        preserveAspectRatio="none"
        style={styles.arch}
      >
        <Path d="M0 48V36C70-12 320-12 390 36V48z" fill={palette.card} />
      </Svg>
    </Screen>
  );
}

function WaysIn() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.waysIn}>
      <Button
        label={t('common.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <Button
        variant="outlined"
        label={t('account.signIn.createAccount')}
        onPress={() => navigation.navigate('SignIn', { isNewAccount: true })}
      />
      <Button
        variant="plain"
        label={t('account.welcome.browse')}
        onPress={() => navigation.navigate('PatientTabs')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.large,
  },
  // Overlaps the base, so that no hairline of mint shows between them.
  arch: { marginBottom: -1 },
  waysIn: {
    gap: spacing.medium,
    paddingHorizontal: spacing.medium,
    paddingBottom: spacing.small,
  },
});
