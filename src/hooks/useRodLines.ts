import { listRodLines } from '../services/database/rodRepository';
import { useDiaryQuery } from './useDiaryQuery';

export function useRodLines(swimId: string) {
  return useDiaryQuery(listRodLines, swimId);
}
