import { View } from 'react-native';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';

import type { PagePosition, PaperFieldLocation } from '@/content/types';
import { colorSchemes, fontFamilies, radius } from '@/ui/tokens';
import { useColors } from '@/ui/useColors';

const WIDTH = 350;
const HEIGHT = 290;
const MARKER_WIDTH = 124;
const MARKER_HEIGHT = 42;
const MARKER_LINE_HEIGHT = 14;

/** The top left corner of the marker. */
const MARKER_ORIGINS: Record<PagePosition, [x: number, y: number]> = {
  top_left: [46, 24],
  top_center: [113, 24],
  top_right: [180, 24],
  upper_left: [46, 100],
  upper_right: [180, 100],
  middle: [113, 150],
  bottom_left: [46, 222],
  bottom_right: [180, 222],
};

/** The gray bars that represent printed text. */
const TEXT_BARS: [x: number, y: number, width: number][] = [
  [54, 36, 90],
  [54, 48, 62],
  [216, 36, 80],
  [54, 112, 96],
  [54, 124, 60],
  [194, 112, 84],
  [194, 124, 56],
  [54, 158, 242],
  [54, 173, 226],
  [54, 188, 236],
  [54, 203, 150],
  [54, 234, 100],
  [54, 246, 70],
  [194, 234, 90],
];

interface PaperDrawingProps {
  printedTitle: string | undefined;
  marker: NonNullable<PaperFieldLocation['marker']>;
}

/** Decorative: the text beside it gives the same position in words. The page is white in both schemes. */
export function PaperDrawing({ printedTitle, marker }: PaperDrawingProps) {
  const colors = useColors();
  const paperColors = colorSchemes.light;
  const [x, y] = MARKER_ORIGINS[marker.position];
  const lines = marker.printedText.split('\n');
  const firstBaseline = y + (MARKER_HEIGHT - lines.length * MARKER_LINE_HEIGHT) / 2 + 11;
  const textProps = { fontFamily: fontFamilies.bold, textAnchor: 'middle' } as const;
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect width={WIDTH} height={HEIGHT} rx={radius.card} fill={colors.surfaceMuted} />
        <Rect x={36} y={14} width={278} height={262} rx={6} fill={paperColors.surface} />
        {TEXT_BARS.map(([barX, barY, width]) => (
          <Rect
            key={`${barX},${barY}`}
            x={barX}
            y={barY}
            width={width}
            height={5}
            rx={2.5}
            fill={paperColors.divider}
          />
        ))}
        <SvgText {...textProps} x={WIDTH / 2} y={89} fontSize={13} fill={paperColors.text}>
          {printedTitle}
        </SvgText>
        <Rect
          x={x}
          y={y}
          width={MARKER_WIDTH}
          height={MARKER_HEIGHT}
          rx={9}
          fill={paperColors.accent}
          stroke={paperColors.warningTint}
          strokeWidth={4}
        />
        {lines.map((line, index) => (
          <SvgText
            {...textProps}
            key={line}
            x={x + MARKER_WIDTH / 2}
            y={firstBaseline + index * MARKER_LINE_HEIGHT}
            fontSize={10}
            fill={paperColors.onAccent}
          >
            {line}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}
