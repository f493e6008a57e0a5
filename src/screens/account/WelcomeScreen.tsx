import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/common/Button';
import { ScrollScreen } from '../../components/common/Screen';

export function WelcomeScreen() {
  const navigation = useNavigation();
  return (
    <ScrollScreen headerless>
      <Button
        label="Browse dentists"
        onPress={() => navigation.navigate('PatientTabs')}
      />
    </ScrollScreen>
  );
}
