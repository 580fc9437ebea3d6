import { ConversationScreen } from '../../screens/chat/ConversationScreen';
import { Stack } from '../stack';

export const chatScreens = <Stack.Screen name="Conversation" component={ConversationScreen} />;
