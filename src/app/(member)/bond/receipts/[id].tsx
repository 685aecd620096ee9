export { ReceiptCheckScreen as default } from '@/components/bond/receipt-check-screen';
