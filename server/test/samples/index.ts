import { moneySamplers } from './money';
import { peopleSamplers } from './people';
import { permitSamplers } from './permits';
import type { Sample, Scene } from './scene';
import { schoolDaySamplers } from './schoolDay';

export * from './scene';

const SAMPLERS = { ...peopleSamplers, ...schoolDaySamplers, ...moneySamplers, ...permitSamplers };

/** A good request to a route, which the access tests, the bad-input tests and the benchmark start from. */
export async function sampleFor(name: string, scene: Scene): Promise<Sample> {
  const sampler = SAMPLERS[name];
  if (!sampler) throw new Error(`Add a sample request for ${name} in server/test/samples`);
  return sampler(scene);
}
