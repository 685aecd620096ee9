export { QueueScreen as default } from '@/components/moderation/queue-screen';
