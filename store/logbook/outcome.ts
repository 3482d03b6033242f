/** The result of something that may be refused. */
export type Outcome<Value, Refusal> = { ok: true; value: Value } | { ok: false; refusal: Refusal };

export const accepted = <Value>(value: Value) => ({ ok: true, value }) as const;

export const refused = <const Refusal>(refusal: Refusal) => ({ ok: false, refusal }) as const;

/** Long work reports the share that is done, and awaits the answer so that the screen can draw. */
export type Progress = (share: number) => Promise<void> | void;
