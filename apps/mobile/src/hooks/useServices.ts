import { ServicesContext, type Services } from './services';
import { useRequiredContext } from './useRequiredContext';

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
