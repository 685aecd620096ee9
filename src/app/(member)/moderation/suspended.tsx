export { SuspendedMembersScreen as default } from '@/components/moderation/suspended-members-screen';
