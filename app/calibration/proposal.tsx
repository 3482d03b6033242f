export { ProposalScreen as default } from '@/components/calibration/proposal-screen';
