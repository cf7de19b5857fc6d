export { RestScreen as default } from '@/features/rest';
