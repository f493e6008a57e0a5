import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DrawingName } from '../../assets/drawings/Drawing';
import { EmptyState } from './EmptyState';

interface Props {
  drawing: DrawingName;
  title: string;
}

export function SignInInvitation({ drawing, title }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      drawing={drawing}
      title={title}
      hint={t('common.signInHint')}
      action={{
        label: t('common.signIn'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
