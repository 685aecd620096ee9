export { ReceiptHistoryScreen as default } from '@/components/bond/receipt-history-screen';
