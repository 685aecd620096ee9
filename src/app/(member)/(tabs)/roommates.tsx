import { RoommatesScreen } from '@/components/roommates/roommates-screen';

export default RoommatesScreen;
