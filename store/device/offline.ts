/** An installed app holds all its files already. */
export function keepOffline(): void {}
