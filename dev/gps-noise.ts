import type { Offset } from '@/lib/domain/tracking/geometry';

export interface GpsNoiseModel {
  /** The standard deviation and correlation time of the slow drift, per axis. */
  driftM: number;
  driftTimeS: number;
  whiteNoiseM: number;
  accuracyM: number;
  /** Per axis. */
  speedNoiseMps: number;
}

export const GPS_NOISE_MODELS = {
  perfect: { driftM: 0, driftTimeS: 1, whiteNoiseM: 0, accuracyM: 4, speedNoiseMps: 0 },
  typical: { driftM: 2, driftTimeS: 120, whiteNoiseM: 0, accuracyM: 4, speedNoiseMps: 0.15 },
  poor: { driftM: 5, driftTimeS: 60, whiteNoiseM: 0.5, accuracyM: 10, speedNoiseMps: 0.35 },
} satisfies Record<string, GpsNoiseModel>;

// Phones report a speed 5 to 13% below the true one.
const REPORTED_SPEED_RATIO = 0.94;

/** Standard normal values from a Lehmer generator and the Box-Muller transform. */
function createGaussianSource(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (Math.imul(seed + 1, 0x9e3779b1) >>> 2) + 1;
  const drawUniform = (): number => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
  return () => Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
}

type GpsNoiseSource = (
  model: GpsNoiseModel,
  trueSpeedMps: number,
) => { error: Offset; speedMps: number };

/** First-order Gauss-Markov noise. Each call advances it by one second. */
export function createGpsNoise(seed: number): GpsNoiseSource {
  const drawGaussian = createGaussianSource(seed);
  let eastDrift = drawGaussian();
  let northDrift = drawGaussian();
  return (model, trueSpeedMps) => {
    const correlation = Math.exp(-1 / model.driftTimeS);
    const innovation = Math.sqrt(1 - correlation ** 2);
    eastDrift = correlation * eastDrift + innovation * drawGaussian();
    northDrift = correlation * northDrift + innovation * drawGaussian();
    return {
      error: {
        eastM: model.driftM * eastDrift + model.whiteNoiseM * drawGaussian(),
        northM: model.driftM * northDrift + model.whiteNoiseM * drawGaussian(),
      },
      speedMps: Math.hypot(
        REPORTED_SPEED_RATIO * trueSpeedMps + model.speedNoiseMps * drawGaussian(),
        model.speedNoiseMps * drawGaussian(),
      ),
    };
  };
}
