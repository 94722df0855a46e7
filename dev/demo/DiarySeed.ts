import type { Diary } from '../../src/domain/diary/diary';
import type { Settings } from '../../src/domain/settings/settings';

export interface DiarySeed {
  diary?: Partial<Diary>;
  settings?: Partial<Settings>;
  /** SVG documents by photoPath. */
  photos?: Record<string, string>;
}
