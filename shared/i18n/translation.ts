/** Another language's catalogue: the keys of the English one, no more and no fewer. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};
