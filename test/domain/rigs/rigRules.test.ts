import { describeRigEntry } from '../../../src/components/rigs/describeRigEntry';
import { BOTTOM_TYPES } from '../../../src/domain/readings/reading';
import { getPatternComponents } from '../../../src/domain/rigs/getPatternComponents';
import { listSuitableRigNames } from '../../../src/domain/rigs/listSuitableRigNames';
import { RIG_PATTERNS, rigComponentsSchema } from '../../../src/domain/rigs/rigComponents';
import { findTemplateIdByName, getNewRigEntryValues } from '../../../src/domain/rigs/rigEntryForm';
import { createEntry, createTimeline } from '../../support/factories';

const METRIC_UNITS = { lengthUnit: 'm', weightUnit: 'kg' };
const IMPERIAL_UNITS = { lengthUnit: 'ft', weightUnit: 'lb_oz' };

function createRigEntry(values = {}) {
  return createEntry('rig', { rigName: 'Hair', ...getPatternComponents('hair'), ...values });
}

describe('describeRigEntry', () => {
  const SUMMARY = 'Size 6 · Bottom bait · Coated braid, 20 cm';

  it('summarises the first entry of a rod', () => {
    expect(describeRigEntry(createRigEntry(), null, METRIC_UNITS)).toBe(SUMMARY);
  });

  it.each([
    [{ hooklinkLengthCm: 12 }, 'Hooklink 20 → 12 cm'],
    [
      { hookSize: 4, presentation: 'wafter' },
      'Hook size 6 → 4 · Presentation Bottom bait → Wafter',
    ],
    [{ leader: 'Rig tubing' }, 'Leader now Rig tubing'],
    [{ leadWeightG: null }, 'Weight 85 g → not set'],
    [{ rigName: 'Short hair', hooklinkLengthCm: 12 }, 'Hair → Short hair · Hooklink 20 → 12 cm'],
  ])('describes the change %j', (changes, expectedText) => {
    expect(describeRigEntry(createRigEntry(changes), createRigEntry(), METRIC_UNITS)).toBe(
      expectedText,
    );
  });

  it('ignores a difference in letter case and spacing', () => {
    const previous = createRigEntry({ hooklink: 'coated  BRAID' });
    expect(describeRigEntry(createRigEntry(), previous, METRIC_UNITS)).toBe(SUMMARY);
  });

  it('describes a different rig by its name alone', () => {
    const entry = createRigEntry({ ...getPatternComponents('chod'), rigName: 'Chod' });
    expect(describeRigEntry(entry, createRigEntry(), METRIC_UNITS)).toBe('Hair → Chod');
  });

  it('treats a renamed template as the same rig', () => {
    const previous = createRigEntry({ rigTemplateId: 'hair' });
    expect(describeRigEntry({ ...previous, rigName: 'Old faithful' }, previous, METRIC_UNITS)).toBe(
      SUMMARY,
    );
  });

  it('follows the unit settings', () => {
    const entry = createRigEntry({ hooklinkLengthCm: 12.7, leadWeightG: 113.4 });
    expect(describeRigEntry(entry, createRigEntry(), IMPERIAL_UNITS)).toBe(
      'Hooklink 7.9 → 5 in · Weight 3 → 4 oz',
    );
  });
});

describe('getNewRigEntryValues', () => {
  it.each([
    ['carp', [], [1]],
    ['carp', [1], []],
    ['feeder', [2], [2]],
    ['feeder', [1, 2], []],
  ])(
    'in a %s session with rigs on rods %j preselects %j',
    (discipline, riggedRodNumbers, expectedRodNumbers) => {
      const timeline = createTimeline(riggedRodNumbers.map((rodNo) => ({ kind: 'rig', rodNo })));
      expect(getNewRigEntryValues(timeline, discipline, null, null)).toEqual({
        rodNumbers: expectedRodNumbers,
      });
    },
  );
});

describe('findTemplateIdByName', () => {
  it('keeps the template of the initial name after that template was renamed', () => {
    const initialRig = { rigName: 'Winter Ronnie', rigTemplateId: 'ronnie' };
    const templates = [{ id: 'ronnie', name: 'Spring Ronnie' }];
    expect(findTemplateIdByName('Winter Ronnie', initialRig, templates)).toBe('ronnie');
  });
});

describe('listSuitableRigNames', () => {
  it('lists suitable templates before the patterns that no template uses', () => {
    const templates = [
      { name: 'Winter Ronnie', pattern: 'ronnie', discipline: 'carp' },
      { name: 'Small bag', pattern: 'solid_pva_bag', discipline: 'carp' },
    ];
    expect(listSuitableRigNames('weed', templates, 'carp')).toEqual(['Small bag', 'Chod']);
  });

  it.each(['carp', 'feeder'])('has a %s pattern for every bottom type', (discipline) => {
    const uncoveredBottoms = BOTTOM_TYPES.filter(
      (bottom) => listSuitableRigNames(bottom, [], discipline).length === 0,
    );
    expect(uncoveredBottoms).toEqual([]);
  });
});

describe('getPatternComponents', () => {
  it.each(RIG_PATTERNS)('returns valid components for %s', (pattern) => {
    expect(rigComponentsSchema.isValidSync(getPatternComponents(pattern))).toBe(true);
  });
});
