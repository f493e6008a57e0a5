import { useUser } from '@molaro/client/state/clientState';
import type { User } from '@molaro/core/api/accounts';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shield from 'lucide-react-native/icons/shield';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import UserIcon from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { PersonRow } from '../../components/common/PersonRow';
import { ScrollScreen } from '../../components/common/Screen';
import { SettingsRow } from '../../components/common/SettingsRow';
import { SignInInvitation } from '../../components/common/SignInInvitation';
import { LanguageRow } from '../../components/settings/LanguageRow';
import { NotificationRows } from '../../components/settings/NotificationRows';
import { SignOutRow } from '../../components/settings/SignOutRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();

  return (
    <ScrollScreen>
      {user ? (
        <AccountRows user={user} />
      ) : (
        <Card>
          <SignInInvitation
            drawing="people"
            title={t('account.settings.signInToBook')}
          />
        </Card>
      )}
      <LanguageRow />
      <SettingsRow
        icon={Shield}
        label={t('account.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      {user && (
        <>
          <SignOutRow />
          <SettingsRow
            danger
            icon={Trash}
            label={t('account.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </>
      )}
    </ScrollScreen>
  );
}

function AccountRows({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Card>
        <PersonRow
          name={user.dentist?.displayName ?? user.fullName}
          detail={user.email}
        />
      </Card>
      <SettingsRow
        icon={UserIcon}
        label={t('account.profile.edit')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      {user.dentist ? (
        <PracticeRows />
      ) : (
        <SettingsRow
          icon={Users}
          label={t('account.family.title')}
          onPress={() => navigation.navigate('Family')}
        />
      )}
      <SettingsRow
        icon={Lock}
        label={t('account.password.title')}
        onPress={() => navigation.navigate('Password')}
      />
      <NotificationRows user={user} />
    </>
  );
}

function PracticeRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SettingsRow
        icon={MapPin}
        label={t('account.location.title')}
        onPress={() => navigation.navigate('ClinicAddress')}
      />
      <SettingsRow
        icon={Clock}
        label={t('account.hours.title')}
        onPress={() => navigation.navigate('WorkingHours')}
      />
      <SettingsRow
        icon={ClipboardList}
        label={t('account.visitTypes.title')}
        onPress={() => navigation.navigate('VisitTypes')}
      />
      <SettingsRow
        icon={SlidersHorizontal}
        label={t('account.practice.title')}
        onPress={() => navigation.navigate('PracticeOptions')}
      />
    </>
  );
}
