import type { EpochMs, IsoDateTime } from '@pairfold/domain';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** Selects the variant of a message that names a day in the middle of a sentence. */
export function getRelativeDay(timestamp: IsoDateTime | EpochMs): 'today' | 'yesterday' | 'date' {
  if (isToday(timestamp)) {
    return 'today';
  }
  return isYesterday(timestamp) ? 'yesterday' : 'date';
}
