export { LadleScreen as default } from '@/components/heats/ladle-screen';
