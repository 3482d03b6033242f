import type { Device } from '../state/device';

/** An installed app holds all its files, keeps its data, and is updated by whoever installed it. */
export const hosting: Device['hosting'] = null;
