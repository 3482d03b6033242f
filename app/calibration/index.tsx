export { CalibrationScreen as default } from '@/components/calibration/calibration-screen';
