import { computeMeanSquare, convertToDecibels } from '../../src/detection/sound/spectrum';
import { getInputArguments, renderFile } from '../detect/ffmpeg';
import { readPcm } from '../detect/readPcm';

const SAMPLE_RATE = 48_000;
const ATTENUATION_DB = 12;

/** A direct sound, then noise of equal energy that falls by 60 dB in 0.5 s. Scaled not to clip. */
const IMPULSE_RESPONSE = '0.1*if(n,0.0416*(2*random(0)-1)*pow(10,-6*t),1)';
const REVERBERATION_FILTER = [
  `[0]aresample=${SAMPLE_RATE}[source]`,
  `aevalsrc='${IMPULSE_RESPONSE}':s=${SAMPLE_RATE}:d=0.5[room]`,
  '[source][room]afir=gtype=none',
].join(';');

async function measureEnergyDb(filePath: string): Promise<number> {
  let energy = 0;
  const source = { inputArguments: getInputArguments(filePath), sampleRate: SAMPLE_RATE };
  for await (const { samples } of readPcm(source))
    energy += computeMeanSquare(samples) * samples.length;
  return convertToDecibels(energy);
}

/** Writes the sound as heard from across a room: reverberant, 12 dB quieter and at 48 kHz. */
export async function renderDistantSound(sourcePath: string, outputPath: string): Promise<string> {
  // The filter's gain depends on the sound's pitch, so it is measured in a first pass.
  await renderFile([sourcePath], REVERBERATION_FILTER, outputPath);
  const gainDb = (await measureEnergyDb(outputPath)) - (await measureEnergyDb(sourcePath));
  const filter = `${REVERBERATION_FILTER},volume=${-ATTENUATION_DB - gainDb}dB`;
  return renderFile([sourcePath], filter, outputPath);
}
