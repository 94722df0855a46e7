import { randomUUID } from 'expo-crypto';

import { systemClock } from '../Clock';
import type { Services } from '../Services';
import { createDeviceDatabase } from './createDeviceDatabase';
import { deviceArchiver } from './deviceArchiver';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceDocumentPicker, deviceShareSheet } from './deviceDocuments';
import { deviceFileStore } from './deviceFileStore';
import { devicePhotoPicker } from './devicePhotoPicker';

export function createDeviceServices(): Services {
  return {
    database: createDeviceDatabase(),
    fileStore: deviceFileStore,
    archiver: deviceArchiver,
    photoPicker: devicePhotoPicker,
    documentPicker: deviceDocumentPicker,
    shareSheet: deviceShareSheet,
    DateTimePicker: DeviceDateTimePicker,
    clock: systemClock,
    createId: randomUUID,
  };
}
