import { loadOnDemand } from '@/ui/loadOnDemand';

export default loadOnDemand(async () => (await import('@/features/insights')).ChatScreen);
