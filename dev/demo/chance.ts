import { hash } from 'node:crypto';

/** Made-up values that depend only on a seed and on what they are for. */
export function chanceFrom(seed: string) {
  const digits = (subject: string) => hash('md5', `${seed} ${subject}`);
  const share = (subject: string) => parseInt(digits(subject).slice(0, 8), 16) / 2 ** 32;
  return {
    happens: (subject: string, likelihood: number) => share(subject) < likelihood,
    between: (subject: string, least: number, most: number) =>
      least + share(subject) * (most - least),
    uuid: (subject: string) =>
      digits(subject).replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
  };
}

export type Chance = ReturnType<typeof chanceFrom>;
