import { BlockedMembersScreen } from '@/components/chat/blocked-members-screen';

export default BlockedMembersScreen;
