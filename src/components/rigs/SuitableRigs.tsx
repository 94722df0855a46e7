import { SIZES } from '../../constants/theme';
import { BOTTOM_LABELS } from '../../data/labels';
import type { BottomType } from '../../domain/readings/reading';
import { listSuitableRigNames } from '../../domain/rigs/listSuitableRigNames';
import { useActiveSession } from '../../hooks/useActiveSession';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { listRigTemplates } from '../../services/database/rigRepository';
import { Icon } from '../ui/Icon';
import { layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';

const MAX_NAME_COUNT = 3;

/** Names the rigs that suit `bottom`, the angler's own first. */
export function SuitableRigs({ bottom }: { bottom: BottomType }) {
  const discipline = useActiveSession()?.discipline ?? null;
  const templates = useDiaryQuery(listRigTemplates, discipline);
  const names = listSuitableRigNames(bottom, templates, discipline).slice(0, MAX_NAME_COUNT);
  return (
    <Row>
      <Icon name="hook" size={SIZES.iconSmall} color="textMuted" />
      <Text variant="secondary" color="textMuted" numberOfLines={2} style={layoutStyles.fill}>
        {`Rigs for ${BOTTOM_LABELS[bottom].toLowerCase()}: `}
        <Text variant="secondaryStrong">{names.join(', ')}</Text>
      </Text>
    </Row>
  );
}
