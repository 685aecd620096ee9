import { GroupScreen } from '@/components/roommates/group-screen';

export default GroupScreen;
