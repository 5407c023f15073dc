import { sum } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 as formatUuid } from 'uuid';

/** Every choice in a simulation comes from here, so a seed reproduces its run. */
export class SeededRandom {
  private readonly generator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** A number in [0, 1). */
  nextFraction(): number {
    return uniformFloat64(this.generator);
  }

  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  nextBoolean(probability: number = 0.5): boolean {
    return this.nextFraction() < probability;
  }

  nextUuid(): string {
    return formatUuid({
      random: Uint8Array.from({ length: 16 }, () => this.nextInteger(0, 255)),
    });
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.nextInteger(0, items.length - 1)];
  }

  pickWeighted<Item extends { weight: number }>(
    items: readonly Item[],
  ): Item | undefined {
    let remainder = this.nextFraction() * sum(items.map(item => item.weight));
    return items.find(item => (remainder -= item.weight) < 0);
  }
}
