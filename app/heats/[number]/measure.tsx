export { MeasureScreen as default } from '@/components/heats/measure-screen';
