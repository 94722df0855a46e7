import type { RodEventType } from '../../domain/rods/rodEvent';
import { Button } from '../ui/Button';
import { Column, layoutStyles, Row } from '../ui/layout';
import { ROD_EVENT_ICONS } from './rodEventIcons';

interface RodSheetButtonsProps {
  isFishing: boolean;
  onCatch: () => void;
  onLogEvent: (type: RodEventType) => void;
}

/** Each button has the same position in every state; the likeliest one is the primary. */
export function RodSheetButtons({ isFishing, onCatch, onLogEvent }: RodSheetButtonsProps) {
  function getEventProps(type: RodEventType) {
    return {
      icon: ROD_EVENT_ICONS[type],
      onPress: () => onLogEvent(type),
      style: layoutStyles.fill,
    };
  }

  return (
    <Column style={layoutStyles.fill}>
      <Row>
        <Button
          {...getEventProps('retrieve')}
          label="Reel in"
          variant="secondary"
          disabled={!isFishing}
        />
        <Button {...getEventProps('lost_fish')} label="Lost fish" variant="secondary" />
      </Row>
      <Row>
        <Button
          {...getEventProps('cast')}
          label={isFishing ? 'Recast' : 'Cast'}
          variant={isFishing ? 'secondary' : 'primary'}
        />
        <Button
          label="Catch"
          icon="fish"
          variant={isFishing ? 'primary' : 'secondary'}
          onPress={onCatch}
          style={layoutStyles.fill}
        />
      </Row>
    </Column>
  );
}
