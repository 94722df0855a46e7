import { Notice } from '../ui/Notice';

/** Replaces a chart that has no data; `message` says what to log. */
export function ChartHint({ message }: { message: string }) {
  return <Notice message={message} accent="textMuted" icon="pencil-plus-outline" />;
}
