export { AlloysScreen as default } from '@/components/plant/alloys-screen';
