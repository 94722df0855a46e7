import { createRandom } from '../../dev/demo/createRandom';
import { drawCatchPhoto } from '../../dev/demo/drawCatchPhoto';

/** A catch photo for `FileChooser.setFiles`. */
export function createPhotoFile() {
  const buffer = Buffer.from(drawCatchPhoto(createRandom(1)));
  return { name: 'carp.svg', mimeType: 'image/svg+xml', buffer };
}
