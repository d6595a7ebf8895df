declare module 'fourier-transform' {
  /** Returns `input.length / 2` magnitudes in a buffer that the next call overwrites. */
  export default function computeMagnitudeSpectrum(input: ArrayLike<number>): Float64Array;
}
