export type ReplacementRule = readonly [pattern: RegExp, replacement: string];

/** Applies the rules in order, each to the output of the previous one. */
export function applyRules(text: string, rules: readonly ReplacementRule[]): string {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
