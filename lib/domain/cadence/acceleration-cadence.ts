import { sumBy } from '@/lib/domain/math';

import { CADENCE_WINDOW_MS, MAX_CADENCE_SPM, MIN_CADENCE_SPM } from './cadence-window';

/** Acceleration in g, gravity included. */
export interface AccelerationSample {
  timestampMs: number;
  x: number;
  y: number;
  z: number;
}

const BIN_DURATION_MS = 40;
const BIN_COUNT = CADENCE_WINDOW_MS / BIN_DURATION_MS;
const MIN_FILLED_BIN_RATIO = 0.7;
const FULL_TURN_RAD = 2 * Math.PI;
const RADIANS_PER_BIN_PER_SPM = (FULL_TURN_RAD * BIN_DURATION_MS) / 60_000;

const SPECTRUM_STEP_SPM = 2;
/** Cadence drifts within a window, which spreads its power over a band. */
const BAND_HALF_WIDTH_SPM = 14;

// In recordings, standing stays under 0.06 g and walking over 0.15 g.
const MIN_MOTION_RMS_G = 0.1;
// Handling the phone shakes it too, but with no dominant rhythm.
const MIN_BAND_POWER_RATIO = 0.13;

// A phone on the hip feels one leg more, which adds a peak at 1.5 times the cadence. When
// walking, that peak can be the highest.
const STRIDE_HARMONIC_RATIO = 1.5;
const MIN_FUNDAMENTAL_POWER_RATIO = 0.3;
const MAX_WALKING_RMS_G = 0.7;
const MAX_HARMONIC_MISMATCH_SPM = 3;

// Below this share of the strongest stride's amplitude, the runner has stopped.
const MIN_STRIDE_AMPLITUDE_RATIO = 0.15;

interface SpectrumLine {
  cadenceSpm: number;
  /** The part of the signal's variance at this cadence, in g². */
  power: number;
}

/**
 * The magnitude of the acceleration, which does not depend on how the phone is held, averaged
 * into evenly spaced bins around a mean of zero. Null when too few bins have a sample.
 */
function resampleMagnitude(samples: readonly AccelerationSample[]): number[] | null {
  const endMs = samples.at(-1)?.timestampMs ?? 0;
  const bins = Array.from({ length: BIN_COUNT }, () => ({ sum: 0, count: 0 }));
  for (const { timestampMs, x, y, z } of samples) {
    const bin = bins[Math.floor((endMs - timestampMs) / BIN_DURATION_MS)];
    if (!bin) continue;
    bin.sum += Math.hypot(x, y, z);
    bin.count += 1;
  }
  const filledBins = bins.filter((bin) => bin.count > 0);
  if (filledBins.length < BIN_COUNT * MIN_FILLED_BIN_RATIO) return null;
  const mean = sumBy(filledBins, (bin) => bin.sum / bin.count) / filledBins.length;
  return bins.map((bin) => (bin.count > 0 ? bin.sum / bin.count - mean : 0));
}

/** The Goertzel algorithm. The window is not tapered, so that every step weighs the same. */
function measurePower(signal: readonly number[], cadenceSpm: number): number {
  const coefficient = 2 * Math.cos(cadenceSpm * RADIANS_PER_BIN_PER_SPM);
  let last = 0;
  let beforeLast = 0;
  for (const value of signal) {
    const next = value + coefficient * last - beforeLast;
    beforeLast = last;
    last = next;
  }
  const squaredAmplitude = last ** 2 + beforeLast ** 2 - coefficient * last * beforeLast;
  const resolutionSpm = 60_000 / CADENCE_WINDOW_MS;
  return ((2 * squaredAmplitude) / signal.length ** 2) * (SPECTRUM_STEP_SPM / resolutionSpm);
}

function computeSpectrum(signal: readonly number[]): SpectrumLine[] {
  const lineCount = (MAX_CADENCE_SPM - MIN_CADENCE_SPM) / SPECTRUM_STEP_SPM + 1;
  return Array.from({ length: lineCount }, (_, index) => {
    const cadenceSpm = MIN_CADENCE_SPM + index * SPECTRUM_STEP_SPM;
    return { cadenceSpm, power: measurePower(signal, cadenceSpm) };
  });
}

/** The total power around `centerSpm`, and its power-weighted mean cadence. */
function summarizeBand(spectrum: readonly SpectrumLine[], centerSpm: number): SpectrumLine {
  const band = spectrum.filter(
    (line) => Math.abs(line.cadenceSpm - centerSpm) <= BAND_HALF_WIDTH_SPM,
  );
  const power = sumBy(band, (line) => line.power);
  return { power, cadenceSpm: sumBy(band, (line) => line.cadenceSpm * line.power) / power };
}

/**
 * The spectrum favours the hardest steps. This follows the signal's phase against `coarseSpm`, one
 * stride at a time, so that a change of cadence inside the window is averaged by time.
 */
function refineCadenceSpm(signal: readonly number[], coarseSpm: number): number {
  const radiansPerBin = coarseSpm * RADIANS_PER_BIN_PER_SPM;
  const strideBinCount = Math.round((2 * FULL_TURN_RAD) / radiansPerBin);
  const demodulated = signal.map((value, index) => ({
    real: value * Math.cos(radiansPerBin * index),
    imaginary: -value * Math.sin(radiansPerBin * index),
  }));
  const strides = Array.from({ length: signal.length - strideBinCount + 1 }, (_, index) => {
    const stride = demodulated.slice(index, index + strideBinCount);
    const real = sumBy(stride, (value) => value.real);
    const imaginary = sumBy(stride, (value) => value.imaginary);
    return { amplitude: Math.hypot(real, imaginary), phaseRad: Math.atan2(imaginary, real) };
  });
  const minAmplitude =
    Math.max(...strides.map((stride) => stride.amplitude)) * MIN_STRIDE_AMPLITUDE_RATIO;
  const driftsRad = strides.flatMap((stride, index) => {
    const previous = strides[index - 1];
    if (!previous || stride.amplitude < minAmplitude) return [];
    const driftRad = stride.phaseRad - previous.phaseRad;
    return driftRad - FULL_TURN_RAD * Math.round(driftRad / FULL_TURN_RAD);
  });
  const meanDriftRad = sumBy(driftsRad, (driftRad) => driftRad) / driftsRad.length;
  return coarseSpm + meanDriftRad / RADIANS_PER_BIN_PER_SPM;
}

/**
 * Steps per minute over the 10 s that end at the last sample. Null when the phone is still, the
 * motion has no rhythm, or the samples are too few (about 20 Hz over 7 s is the minimum).
 */
export function estimateCadenceSpm(samples: readonly AccelerationSample[]): number | null {
  const signal = resampleMagnitude(samples);
  if (!signal) return null;
  const variance = sumBy(signal, (value) => value ** 2) / signal.length;
  const rmsG = Math.sqrt(variance);
  if (rmsG < MIN_MOTION_RMS_G) return null;

  const spectrum = computeSpectrum(signal);
  const peak = spectrum.reduce((highest, line) => (line.power > highest.power ? line : highest));
  const peakBand = summarizeBand(spectrum, peak.cadenceSpm);
  if (peakBand.power < variance * MIN_BAND_POWER_RATIO) return null;

  const lowerBand = summarizeBand(spectrum, peak.cadenceSpm / STRIDE_HARMONIC_RATIO);
  const mismatchSpm = Math.abs(lowerBand.cadenceSpm - peakBand.cadenceSpm / STRIDE_HARMONIC_RATIO);
  const isPeakHarmonic =
    rmsG < MAX_WALKING_RMS_G &&
    mismatchSpm < MAX_HARMONIC_MISMATCH_SPM &&
    lowerBand.power > peakBand.power * MIN_FUNDAMENTAL_POWER_RATIO;
  return Math.round(refineCadenceSpm(signal, (isPeakHarmonic ? lowerBand : peakBand).cadenceSpm));
}
