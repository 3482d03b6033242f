export { ReadingScreen as default } from '@/components/heats/reading-screen';
