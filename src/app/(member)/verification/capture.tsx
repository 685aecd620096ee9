export { IdCaptureScreen as default } from '@/components/verification/id-capture-screen';
