import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';

export const device = {
  // The model, because the name that an owner gives a device often holds their own.
  name: modelName ?? 'Phone',
  createUuid: () => randomUUID(),
};
