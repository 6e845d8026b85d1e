type RussianKey<Key> = Key extends `${infer Stem}_one` ? `${Stem}_${'one' | 'few' | 'many'}` : Key;

/** The shape of a Russian file: every English key, and all four forms of each plural. */
export type RussianOf<English> = {
  [Key in keyof English as RussianKey<Key>]: English[Key] extends string
    ? string
    : RussianOf<English[Key]>;
};
