type Plural = Readonly<
  { one: string; other: string } & Partial<Record<'zero' | 'two' | 'few' | 'many', string>>
>;

/** English has two forms; the type leaves room for Arabic's six. */
export const plural = (one: string, other: string): Plural => ({ one, other });
