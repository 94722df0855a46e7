import { router } from 'expo-router';

import type { Catch } from '../domain/catches/catch';

export function openPhotoViewer({ id, sessionId }: Pick<Catch, 'id' | 'sessionId'>): void {
  router.navigate({ pathname: `/sessions/${sessionId}/photos`, params: { catchId: id } });
}
