export { askForDetail } from '@/components/askForDetail';
