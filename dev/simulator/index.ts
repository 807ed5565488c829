import type { SimulatedBaby } from '../../test/sim/baby/routine';
import { nearby } from './nearby';
import { wear } from './stream';

/** Whether the demo has named a baby for the sensors to measure. Otherwise they are silent until a test drives them. */
export const streaming: Promise<boolean> = fetch('/seeds/simulation.json')
  .then((response): Promise<SimulatedBaby> => response.json())
  .then(
    (baby) => {
      nearby.sensors.forEach((sensor, index) => {
        sensor.setInReach(false);
        // The spare body sensor is on another child, for trying twins.
        wear(sensor, index < 2 ? baby : { ...baby, seed: baby.seed + index });
        sensor.setInReach(true);
      });
      return true;
    },
    () => false,
  );

// Browser tests drive the sensors through this.
Object.assign(globalThis, { simulatedLink: nearby });

export { nearby };
