export { TapScreen as default } from '@/components/heats/tap-screen';
