import type { EntryKind, EntryOfKind } from '../../src/domain/entries/timeline';
import { WIND_DIRECTIONS } from '../../src/domain/entries/weatherEntry';
import type { Discipline } from '../../src/domain/session/session';
import { MS_PER_HOUR } from '../../src/domain/time/timestamp';
import type { Clock } from '../../src/services/Clock';
import type { DiaryBuilder } from './createDiaryBuilder';
import type { Random } from './createRandom';

const BAITS = { carp: ['Boilie', 'Tiger nut', 'Pink pop-up'], feeder: ['Maggot'] };
const WEATHER_ENTRY_COUNT = 4;
const IDEAS = [
  'Fish showing behind the bar at first light. Try a rod two wraps longer.',
  'Bites came after the wind swung round. Feed less when the pressure climbs.',
  'Liners all evening: pin the line down, or fish a rod short.',
  'Bring smaller hookbaits next time; the roach leave tigers alone.',
];

export interface DemoSessionOptions {
  swimId: string;
  discipline: Discipline;
  startMs: number;
  durationHours: number;
  catchCount: number;
  isActive?: boolean;
  /** Adds recasts until the session has this many entries. */
  minEntryCount?: number;
}

export function addDemoSession(
  builder: DiaryBuilder,
  random: Random,
  clock: Clock,
  options: DemoSessionOptions,
): void {
  const {
    swimId,
    discipline,
    startMs,
    durationHours,
    catchCount,
    isActive,
    minEntryCount = 0,
  } = options;
  const isCarp = discipline === 'carp';
  const targetEntryCount = builder.getEntryCount() + minEntryCount;
  const getTimestamp = (hours: number) => clock.getTimestamp(startMs + hours * MS_PER_HOUR);
  const getRandomHours = () => random.getNumber(0.3, durationHours - 0.3);
  const getRandomWeightKg = (min: number, max: number) =>
    Number(random.getNumber(min, max).toFixed(1));

  const session = builder.addRow('sessions', {
    swimId,
    discipline,
    startAt: getTimestamp(0),
    endAt: isActive ? null : getTimestamp(durationHours),
    status: isActive ? 'active' : 'ended',
    ...(!isCarp && {
      matchDurationMinutes: 300,
      matchScoring: 'total_weight',
      keepnetWeightKg: isActive ? null : getRandomWeightKg(0.3 * catchCount, 0.6 * catchCount),
    }),
  });

  function addEntry<Kind extends EntryKind>(
    kind: Kind,
    hours: number,
    values: Partial<EntryOfKind<Kind>>,
  ) {
    builder.addEntry(kind, { ...values, sessionId: session.id, at: getTimestamp(hours) });
  }

  const hotspots = builder.diary.hotspots.filter((hotspot) => hotspot.swimId === swimId);
  const templates = builder.diary.rigTemplates.filter(
    (template) => template.discipline === discipline,
  );
  const rods = templates.map(
    (
      { id, name, discipline: _discipline, note: _note, createdAt: _createdAt, ...components },
      index,
    ) => {
      const rod = {
        rodNo: index + 1,
        hotspotId: hotspots[index < 2 ? 0 : 1].id,
        bait: BAITS[discipline][index],
        rig: name,
        rigTemplateId: id,
      };
      addEntry('rig', 0.05, { ...components, rodNo: rod.rodNo, rigName: name, rigTemplateId: id });
      addEntry('bait', 0.1, { rodNo: rod.rodNo, bait: rod.bait, size: isCarp ? '15 mm' : null });
      addEntry('rod', 0.2, { rodNo: rod.rodNo, type: 'cast', hotspotId: rod.hotspotId });
      return rod;
    },
  );

  function addRecast(hours: number, { rodNo, hotspotId }: (typeof rods)[number]) {
    addEntry('rod', hours, { rodNo, type: 'cast', hotspotId });
  }

  for (let index = 0; index < catchCount; index++) {
    const rod = random.pickItem([rods[0], ...rods]);
    const hours = getRandomHours();
    addEntry('catch', hours, {
      ...rod,
      ...(isCarp
        ? {
            species: random.pickItem(['mirror', 'mirror', 'common', 'common', 'leather'] as const),
            weightKg: getRandomWeightKg(5, 15),
          }
        : {
            species: random.pickItem(['bream', 'bream', 'roach', 'roach', 'tench'] as const),
            isTallied: true,
          }),
    });
    addRecast(hours + (isCarp ? 0.25 : 0.02), rod);
  }
  if (catchCount % 3 === 1) {
    const rod = random.pickItem(rods);
    const hours = getRandomHours();
    addEntry('rod', hours, {
      rodNo: rod.rodNo,
      type: 'lost_fish',
      hotspotId: rod.hotspotId,
      note: 'Hook pull in the weed',
    });
    addRecast(hours + 0.1, rod);
  }

  let pressureHpa = random.getInteger(1002, 1022);
  const windDir = random.pickItem(WIND_DIRECTIONS);
  for (let index = 0; index < WEATHER_ENTRY_COUNT; index++) {
    addEntry('weather', 0.3 + (index * durationHours) / WEATHER_ENTRY_COUNT, {
      pressureHpa,
      windDir,
      windStrength: random.pickItem(['light', 'moderate'] as const),
      sky: random.pickItem(['clear', 'cloudy', 'cloudy', 'rain'] as const),
      airTempC: random.getInteger(9, 14),
      waterTempC: 11,
    });
    pressureHpa += Math.round(random.getNumber(-0.2, 0.17) * durationHours);
  }

  for (const hours of [0.25, durationHours * 0.85]) {
    addEntry('feeding', hours, {
      hotspotId: hotspots[0].id,
      ...(isCarp
        ? { method: 'spomb', baitDesc: 'Hemp and corn', feedCastCount: 12, quantityKg: 2.5 }
        : {
            method: 'cage_feeder',
            baitDesc: 'Groundbait and caster',
            feedCastCount: 6,
            quantityKg: 0.5,
          }),
    });
  }
  addEntry('idea', getRandomHours(), { text: random.pickItem(IDEAS) });

  while (builder.getEntryCount() < targetEntryCount)
    addRecast(getRandomHours(), random.pickItem(rods));
}
