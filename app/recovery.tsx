export { RecoveryScreen as default } from '@/components/shell/recovery-screen';
