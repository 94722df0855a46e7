import { DISCIPLINE_LABELS } from '../../data/labels';
import { DISCIPLINES } from '../../domain/session/session';
import { createOptions } from '../ui/options';

export const DISCIPLINE_OPTIONS = createOptions(DISCIPLINES, DISCIPLINE_LABELS);
