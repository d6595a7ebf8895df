import { stat } from 'node:fs/promises';
import { getInputArguments, runTool } from './ffmpeg';

/** ffmpeg renders a text file as a video of a terminal. */
const TEXT_FORMAT = 'tty';
/** Without this option, the image demuxer reads `%d` in a file name as a sequence pattern. */
const LITERAL_NAME_ARGUMENTS = ['-pattern_type', 'none'];
const IMAGE_SEQUENCE_NAME = /%.*\.(jpe?g|png|webp|bmp|tiff?)$/i;

interface ProbeOutput {
  format: { format_name: string };
  streams: {
    index: number;
    codec_type: string;
    sample_rate?: string;
    nb_frames?: string;
    disposition: { attached_pic: number };
  }[];
}

export interface VideoSource {
  /** The ffmpeg arguments that open the file and select the stream. */
  inputArguments: string[];
  isImage: boolean;
}

export interface AudioSource {
  inputArguments: string[];
  sampleRate: number;
}

export interface MediaSources {
  video: VideoSource | undefined;
  audio: AudioSource | undefined;
}

/** Finds the first video stream that is not cover art, and the first audio stream. */
export async function probeMedia(filePath: string): Promise<MediaSources> {
  if (!(await stat(filePath)).isFile()) throw new Error('The path is not a regular file');

  const fileArguments = [
    ...(IMAGE_SEQUENCE_NAME.test(filePath) ? ['-f', 'image2', ...LITERAL_NAME_ARGUMENTS] : []),
    ...getInputArguments(filePath),
  ];
  const output = await runTool('ffprobe', [
    ...fileArguments,
    '-show_format',
    '-show_streams',
    '-of',
    'json',
  ]);
  const { format, streams } = JSON.parse(output) as ProbeOutput;
  const video = streams.find(
    (stream) => stream.codec_type === 'video' && stream.disposition.attached_pic === 0,
  );
  const audio = streams.find((stream) => stream.codec_type === 'audio');
  if (format.format_name === TEXT_FORMAT || (!video && !audio)) {
    throw new Error('The file contains no image, video or audio');
  }

  return {
    video: video && {
      inputArguments: [...fileArguments, '-map', `0:${video.index}`],
      isImage: video.nb_frames === '1' || /^image2$|_pipe$/.test(format.format_name),
    },
    audio: audio && {
      inputArguments: [...fileArguments, '-map', `0:${audio.index}`],
      sampleRate: Number(audio.sample_rate),
    },
  };
}
