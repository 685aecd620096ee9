export { SmsCodeScreen as default } from '@/components/onboarding/sms-code-screen';
