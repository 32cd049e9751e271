/** Ten seconds of samples from a phone at rest, plus one vertical sine wave per `[spm, amplitudeG]`. */
export function createAccelerationSamples(waves, { rateHz = 50, startMs = 0 } = {}) {
  return Array.from({ length: rateHz * 10 }, (_, index) => {
    const timeS = index / rateHz;
    const bounceG = waves.reduce(
      (sum, [spm, amplitudeG]) => sum + amplitudeG * Math.sin((2 * Math.PI * spm * timeS) / 60),
      0,
    );
    return {
      timestampMs: startMs + timeS * 1000,
      x: 0.6 * (1 + bounceG),
      y: 0.8 * (1 + bounceG),
      z: 0,
    };
  });
}
