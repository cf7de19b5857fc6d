export { OverviewScreen as default } from '@/features/rooms';
