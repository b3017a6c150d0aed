import { SAMPLE_RATE_HZ } from './pcm';
import { runTool } from './run-tool';

const BIT_RATE = '36k';

/** Returns an .m4a file. */
export function encodeAac(samples: Int16Array): Promise<Buffer> {
  return runTool({
    command: 'ffmpeg',
    samples,
    outputExtension: 'm4a',
    getArguments: ({ inputPath, outputPath }) =>
      [
        ['-nostdin', '-loglevel', 'error'],
        ['-f', 's16le', '-ar', `${SAMPLE_RATE_HZ}`, '-ac', '1', '-i', inputPath],
        ['-c:a', 'aac', '-b:a', BIT_RATE],
        // -bitexact omits ffmpeg's version from the file.
        ['-bitexact', '-movflags', '+faststart', outputPath],
      ].flat(),
  });
}
