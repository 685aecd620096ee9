export { StudentEmailScreen as default } from '@/components/verification/student-email-screen';
