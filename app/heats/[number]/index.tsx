export { HeatsScreen as default } from '@/components/heats/heats-screen';
