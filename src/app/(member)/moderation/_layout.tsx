export { ModerationLayout as default } from '@/components/moderation/moderation-layout';
