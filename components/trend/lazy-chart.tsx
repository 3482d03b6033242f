export { default as LazyChart } from './chart';

export const canDrawCharts = (): boolean => true;
