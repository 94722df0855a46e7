import { startOfDay } from 'date-fns/startOfDay';

import type { Diary } from '../../src/domain/diary/diary';
import type { Discipline } from '../../src/domain/session/session';
import { MS_PER_DAY, MS_PER_HOUR } from '../../src/domain/time/timestamp';
import type { Clock } from '../../src/services/Clock';
import { addDemoRigTemplates } from './addDemoRigTemplates';
import { addDemoSession, type DemoSessionOptions } from './addDemoSession';
import { addDemoVenues } from './addDemoVenues';
import { createDiaryBuilder } from './createDiaryBuilder';
import { createRandom } from './createRandom';
import type { DiarySeed } from './DiarySeed';
import { drawCatchPhoto } from './drawCatchPhoto';

const RANDOM_SEED = 2027;
const SEASON_CATCH_COUNTS = [2, 4, 0, 3, 9, 6, 5, 1, 0, 12, 7, 4, 3];
const SEASON_SESSION_INTERVAL_DAYS = 21;
const MIN_PHOTOGRAPHED_WEIGHT_KG = 10;
const LARGE_DIARY_SESSION = { durationHours: 24, catchCount: 10, minEntryCount: 50 };

function createDemoContext(clock: Clock) {
  const builder = createDiaryBuilder();
  const random = createRandom(RANDOM_SEED);
  const createdAt = clock.getTimestamp(clock.getTimeMs() - 300 * MS_PER_DAY);
  addDemoVenues(builder, random, createdAt);
  addDemoRigTemplates(builder, createdAt);
  return {
    diary: builder.diary,
    random,
    addSession: (options: DemoSessionOptions) => addDemoSession(builder, random, clock, options),
  };
}

/** One season that ends now, with a session of `activeDiscipline` in progress. */
export function createDemoSeed(clock: Clock, activeDiscipline: Discipline | null): DiarySeed {
  const { diary, random, addSession } = createDemoContext(clock);
  const morningMs = startOfDay(clock.getTimeMs()).getTime() + 9 * MS_PER_HOUR;

  SEASON_CATCH_COUNTS.forEach((catchCount, index) => {
    const ageDays = (SEASON_CATCH_COUNTS.length - 1 - index) * SEASON_SESSION_INTERVAL_DAYS + 6;
    const startMs = morningMs - ageDays * MS_PER_DAY;
    addSession(
      index % 5 === 4
        ? { swimId: 'dam-wall', discipline: 'feeder', startMs, durationHours: 5, catchCount }
        : {
            swimId: index % 3 === 2 ? 'the-point' : 'peg-4',
            discipline: 'carp',
            startMs,
            durationHours: catchCount > 3 ? 48 : 24,
            catchCount,
          },
    );
  });

  if (activeDiscipline) {
    const options =
      activeDiscipline === 'carp'
        ? { swimId: 'peg-4', durationHours: 14.5, catchCount: 3 }
        : { swimId: 'dam-wall', durationHours: 2.6, catchCount: 24 };
    const startMs = clock.getTimeMs() - options.durationHours * MS_PER_HOUR;
    addSession({ ...options, discipline: activeDiscipline, startMs, isActive: true });
  }

  const photos: Record<string, string> = {};
  for (const fishCatch of diary.catches) {
    if ((fishCatch.weightKg ?? 0) < MIN_PHOTOGRAPHED_WEIGHT_KG) continue;
    fishCatch.photoPath = `${fishCatch.id}.svg`;
    photos[fishCatch.photoPath] = drawCatchPhoto(random);
  }
  return { diary, photos };
}

/** `entryCount` entries in sessions of 50, of which 10 are catches. The last session is active. */
export function createLargeDiary(clock: Clock, entryCount: number): Diary {
  const { diary, addSession } = createDemoContext(clock);
  const sessionCount = Math.ceil(entryCount / LARGE_DIARY_SESSION.minEntryCount);
  for (let age = sessionCount - 1; age >= 0; age--) {
    addSession({
      ...LARGE_DIARY_SESSION,
      swimId: ['peg-4', 'the-point', 'dam-wall'][age % 3],
      discipline: 'carp',
      startMs: clock.getTimeMs() - (2 * age + 1) * MS_PER_DAY,
      isActive: age === 0,
    });
  }
  return diary;
}
