import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '../common/Toast';

/** Gives what a form's screen does once it has saved. */
export function useLeaveSaved(): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  return () => {
    toast(t('common.saved'));
    navigation.goBack();
  };
}
