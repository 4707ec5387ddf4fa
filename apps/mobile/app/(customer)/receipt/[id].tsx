export { ReceiptScreen as default } from '@/screens/history/ReceiptScreen';
