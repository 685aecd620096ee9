import { ChatsScreen } from '@/components/chat/chats-screen';

export default ChatsScreen;
