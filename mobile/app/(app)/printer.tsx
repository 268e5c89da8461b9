export { PrinterScreen as default } from '@/components/printer/PrinterScreen';
