import { randomLcg, randomNormal } from 'd3-random';

/** Random numbers that follow from their keys alone, so one day can be made without the days before it. */
export function diceFor(...keys: (number | string)[]) {
  let hash = 0x811c9dc5;
  for (const letter of keys.join()) hash = Math.imul(hash ^ (hash >>> 15) ^ letter.charCodeAt(0), 0x2c1b3c6d);
  const next = randomLcg((hash >>> 0) / 2 ** 32);
  const normal = randomNormal.source(next)();
  return {
    between: (low: number, high: number) => low + (high - low) * next(),
    around: (middle: number, deviation: number) => middle + deviation * normal(),
    chance: (probability: number) => next() < probability,
    /** One of the choices, each as likely as its weight. */
    pick<Choice extends string>(weights: Partial<Record<Choice, number>>): Choice {
      const choices = Object.entries(weights) as [Choice, number][];
      let left = next() * choices.reduce((total, [, weight]) => total + weight, 0);
      return choices.find(([, weight]) => (left -= weight) < 0)![0];
    },
    /** A value that wanders about zero, keeping `memory` of itself from step to step. */
    wander(memory: number, step: number) {
      let value = 0;
      return () => (value = value * memory + step * normal());
    },
  };
}

export type Dice = ReturnType<typeof diceFor>;
