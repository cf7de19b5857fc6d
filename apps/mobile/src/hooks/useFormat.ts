import type { Format } from './format/createFormat';
import { FormatContext } from './homeModel';
import { useRequiredContext } from './useRequiredContext';

export function useFormat(): Format {
  return useRequiredContext(FormatContext);
}
