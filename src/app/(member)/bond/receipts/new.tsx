export { NewReceiptCheckScreen as default } from '@/components/bond/new-receipt-check-screen';
