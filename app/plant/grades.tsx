export { GradesScreen as default } from '@/components/plant/grades-screen';
