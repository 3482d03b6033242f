export { ImportScreen as default } from '@/components/calibration/import-screen';
