export { TrendScreen as default } from '@/components/trend/trend-screen';
