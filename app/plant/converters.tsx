export { ConvertersScreen as default } from '@/components/plant/converters-screen';
