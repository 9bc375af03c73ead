/** English and Indonesian side by side, so neither can be missing. `key.one` is used when `n` is 1. */
export type Words = Record<string, readonly [english: string, indonesian: string]>;

/** The Indonesian for each refusal of a feature; the English is the server's own. */
export type Refusals<Problems> = Record<keyof Problems, string>;
