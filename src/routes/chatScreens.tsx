import type { TFunction } from 'i18next';
import { ChatScreen, OpenChatScreen } from '../screens/chat/ChatScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { Stack } from './Stack';

export function chatScreens(t: TFunction) {
  const untilLoaded = { title: t('common.messages') };
  return (
    <>
      <Stack.Screen name="Chat" component={ChatScreen} options={untilLoaded} />
      <Stack.Screen
        name="OpenChat"
        component={OpenChatScreen}
        options={untilLoaded}
      />
      <Stack.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{ title: t('common.notifications') }}
      />
    </>
  );
}
