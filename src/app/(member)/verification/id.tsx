export { IdSubmissionScreen as default } from '@/components/verification/id-submission-screen';
