export { AuditTrailScreen as default } from '@/components/moderation/audit-trail-screen';
