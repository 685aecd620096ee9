export { EvidenceScreen as default } from '@/components/moderation/evidence-screen';
