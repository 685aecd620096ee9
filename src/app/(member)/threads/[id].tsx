import { ThreadScreen } from '@/components/chat/thread-screen';

export default ThreadScreen;
