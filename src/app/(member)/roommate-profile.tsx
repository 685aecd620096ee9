import { RoommateProfileScreen } from '@/components/roommates/roommate-profile-screen';

export default RoommateProfileScreen;
