export { ChargeScreen as default } from '@/components/heats/charge-screen';
