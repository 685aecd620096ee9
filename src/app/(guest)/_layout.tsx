export { GuestLayout as default } from '@/components/navigation/guest-layout';
