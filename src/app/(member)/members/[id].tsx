import { MemberScreen } from '@/components/roommates/member-screen';

export default MemberScreen;
