import type { VideoProbe } from './video-probe';

/** PQ and HLG. Phones record Dolby Vision with an HLG base layer. */
const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
/** ITU-R BT.2408 places the white of standard-range content at this luminance. */
const REFERENCE_WHITE_NITS = 203;

/** The Mobius curve leaves colours below its knee unchanged and compresses only the highlights. */
function getToneMappingFilters(colorTransfer: string): string[] {
  return [
    `zscale=tin=${colorTransfer}:pin=bt2020:min=bt2020nc:t=linear:p=bt709:npl=${REFERENCE_WHITE_NITS}`,
    'format=gbrpf32le',
    'tonemap=mobius:param=0.6:desat=0',
    'zscale=t=bt709:m=bt709:r=tv',
    'format=yuv420p',
  ];
}

/** H.264 with 4:2:0 chroma needs even dimensions. */
function roundToEven(length: number): number {
  return Math.max(2, 2 * Math.round(length / 2));
}

/** Returns the filter graph that makes frames progressive, standard-range and at most `scale` times their size. */
export function formatVideoFilters(probe: VideoProbe, scale: number): string {
  const { width, height, colorTransfer = '' } = probe;
  const outputSize = [width, height].map(length => roundToEven(length * Math.min(scale, 1)));
  return [
    ...(probe.isInterlaced ? ['yadif'] : []),
    `scale=${outputSize.join(':')}`,
    'setsar=1',
    ...(HDR_TRANSFERS.includes(colorTransfer) ? getToneMappingFilters(colorTransfer) : []),
  ].join(',');
}
