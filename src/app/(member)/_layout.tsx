export { MemberLayout as default } from '@/components/navigation/member-layout';
