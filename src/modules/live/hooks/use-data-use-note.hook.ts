import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { FULL_QUALITY_BYTES_PER_MINUTE } from '../constants/stream.constant';

export function useDataUseNote(): string {
  const size = useUnitFormatter().formatBytes(FULL_QUALITY_BYTES_PER_MINUTE);
  return `Live video uses about ${size} of mobile data a minute, and none while nobody watches.`;
}
