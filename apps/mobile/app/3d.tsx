import { loadOnDemand } from '@/ui/loadOnDemand';

export default loadOnDemand(async () => (await import('@/features/view3d')).View3dScreen);
