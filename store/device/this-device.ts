import { getLocales } from 'expo-localization';

import { forgetFiles, pickFile, shareFile, sharePdf } from './files';
import { folders } from './folders';
import { hosting } from './hosting';
import { newId } from './ids';
import { giveWay, idle, pause } from './pacing';
import { freeBytes, spare } from './spare';
import { claimStorage, storage } from './storage';
import { LANGUAGES } from '../logbook/settings';
import type { Device } from '../state/device';

/** The first of the user's languages that the app speaks. */
const language = () =>
  getLocales()
    .flatMap(({ languageCode }) => LANGUAGES.filter((spoken) => spoken === languageCode))
    .at(0) ?? 'en';

export const thisDevice: Device = {
  storage,
  spare,
  freeBytes,
  folders,
  hosting,
  claimStorage,
  now: () => new Date(),
  newId,
  language,
  pause,
  giveWay,
  idle,
  pickFile,
  shareFile,
  sharePdf,
  forgetFiles,
};
