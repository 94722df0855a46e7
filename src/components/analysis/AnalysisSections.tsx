import { useDeferredValue, useState } from 'react';

import { SegmentedControl } from '../ui/SegmentedControl';
import { OverviewSection } from './OverviewSection';
import { PatternsSection } from './PatternsSection';
import { RecordsSection } from './RecordsSection';
import type { SectionProps } from './SectionProps';

const SECTIONS = [
  { label: 'Overview', Section: OverviewSection },
  { label: 'Patterns', Section: PatternsSection },
  { label: 'Records', Section: RecordsSection },
];
const SECTION_OPTIONS = SECTIONS.map(({ label }, index) => ({ value: index, label }));

/** Only the selected section is mounted, so only its queries run. */
export function AnalysisSections(props: SectionProps) {
  const [sectionIndex, setSectionIndex] = useState(0);
  const { Section } = SECTIONS[useDeferredValue(sectionIndex)];
  return (
    <>
      <SegmentedControl
        label="Section"
        options={SECTION_OPTIONS}
        value={sectionIndex}
        onChange={setSectionIndex}
      />
      <Section {...props} />
    </>
  );
}
