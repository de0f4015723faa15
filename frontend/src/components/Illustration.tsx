import { useWindowDimensions } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../shared/theme';

/** With less room than this, a smaller drawing keeps the text and the action in view. */
const MIN_HEIGHT_FOR_FULL_SIZE = 640;
const COMPACT_SCALE = 0.6;

/** Offsets the pale copy of the shape that is drawn behind it. */
const BACKDROP_TRANSFORM = 'translate(-8 12) rotate(-10 84 74) scale(0.88)';

const BLOB_PATH = 'M76 2c42 0 80 30 80 74 0 40-28 66-74 66C36 142 4 116 4 72 4 32 34 2 76 2Z';
const PAGE_PATH =
  'M62 30h44a12 12 0 0 1 12 12v64a12 12 0 0 1-12 12H62a12 12 0 0 1-12-12V42a12 12 0 0 1 12-12Z';
const CARD_PATH =
  'M52 40h62a12 12 0 0 1 12 12v50a12 12 0 0 1-12 12H52a12 12 0 0 1-12-12V52a12 12 0 0 1 12-12Z';
const CIRCLE_PATH = 'M84 34a40 40 0 1 1 0 80 40 40 0 0 1 0-80Z';

/** Each drawing is a filled `shape` with `lines` stroked over it, in a 160 by 144 view box. */
const DRAWINGS = {
  documents: { shape: PAGE_PATH, lines: 'M64 54h40M64 70h40M64 86h24' },
  tasks: { shape: PAGE_PATH, lines: 'm63 56 5 5 9-10M86 57h19m-42 31 5 5 9-10M86 89h19' },
  cycles: {
    shape: PAGE_PATH,
    lines:
      'M68 48a6 6 0 1 1 0 12 6 6 0 0 1 0-12Zm0 12v26a6 6 0 1 1 0 12 6 6 0 0 1 0-12M84 54h21M84 92h14',
  },
  calendar: {
    shape: CARD_PATH,
    lines: 'M62 32v14m42-14v14M40 62h86M59 80h6m15 0h6m15 0h6M59 96h6m15 0h6',
  },
  chart: { shape: CARD_PATH, lines: 'M55 56v44h57M67 80l12-11 14 13 15-9' },
  mail: { shape: CARD_PATH, lines: 'm52 57 31 24 31-24' },
  billing: {
    shape: 'M62 30h44a12 12 0 0 1 12 12v76l-11-8-12 8-11-8-11 8-12-8-11 8V42a12 12 0 0 1 12-12Z',
    lines: 'M64 54h40M64 70h24M92 90h12',
  },
  messages: {
    shape:
      'M54 38h60a14 14 0 0 1 14 14v36a14 14 0 0 1-14 14H76l-20 17v-17h-2a14 14 0 0 1-14-14V52a14 14 0 0 1 14-14Z',
    lines: 'M60 61h48M60 78h30',
  },
  updates: {
    shape: 'M84 34a28 28 0 0 1 28 28v22l10 18H46l10-18V62a28 28 0 0 1 28-28Z',
    lines: 'M84 26v8m-11 77a12 12 0 0 0 22 0',
  },
  search: {
    shape: 'M78 34a32 32 0 1 1 0 64 32 32 0 0 1 0-64Z',
    lines: 'm101 89 24 25M60 64a18 18 0 0 1 16-16',
  },
  people: {
    shape: 'M84 32a19 19 0 1 1 0 38 19 19 0 0 1 0-38ZM48 114a36 34 0 0 1 72 0Z',
    lines: 'm74 83 10 11 10-11',
  },
  offline: {
    shape: 'M58 102a22 22 0 0 1-2-44 28 28 0 0 1 54 4 20 20 0 0 1 0 40Z',
    lines: 'm75 68 18 18m0-18L75 86',
  },
  error: { shape: CIRCLE_PATH, lines: 'M84 54v24m0 14v2' },
  success: { shape: CIRCLE_PATH, lines: 'm67 75 12 12 23-25' },
  lock: {
    shape:
      'M62 62h44a12 12 0 0 1 12 12v30a12 12 0 0 1-12 12H62a12 12 0 0 1-12-12V74a12 12 0 0 1 12-12Z',
    lines: 'M65 62V49a19 19 0 0 1 38 0v13M84 82v14',
  },
};

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name }: { name: IllustrationName }) {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const scale = height / fontScale < MIN_HEIGHT_FOR_FULL_SIZE ? COMPACT_SCALE : 1;
  const { shape, lines } = DRAWINGS[name];
  return (
    <Svg aria-hidden width={160 * scale} height={144 * scale} viewBox="0 0 160 144">
      <Path d={BLOB_PATH} fill={colors.primarySoft} />
      {/* A smaller figure behind the person would suggest a child. */}
      {name !== 'people' && (
        <Path d={shape} fill={colors.surface} opacity={0.7} transform={BACKDROP_TRANSFORM} />
      )}
      <G stroke={colors.primary} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d={shape} fill={colors.surface} />
        <Path d={lines} fill="none" />
      </G>
    </Svg>
  );
}
