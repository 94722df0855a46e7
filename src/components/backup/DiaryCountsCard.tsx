import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { getDiaryCounts } from '../../services/database/diaryRepository';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { DiaryCountsStrip } from './DiaryCountsStrip';

export function DiaryCountsCard() {
  const counts = useDiaryQuery(getDiaryCounts);
  return (
    <>
      <SectionHeader title="On this phone" />
      <Card hasPadding={false}>
        <DiaryCountsStrip counts={counts} />
      </Card>
    </>
  );
}
