export { PracticeScreen as default } from '@/components/plant/practice-screen';
