export { ReblowScreen as default } from '@/components/heats/reblow-screen';
