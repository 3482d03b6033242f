export { ShiftScreen as default } from '@/components/shift/shift-screen';
