import { useMemo } from "react";
import { Circle, G, Path, Rect, SvgXml } from "react-native-svg";
import { createLabel } from "@/label-format/label";
import { createLabelSvg } from "@/label-format/label-svg";
import type { ThemeColors } from "@/styles/themes";

export const DRAWING_VIEW_BOX = "0 0 320 220";

export interface DrawingProps {
  colors: ThemeColors;
}

/** `.example` is reserved, so a user who scans the illustration contacts nobody. */
const EXAMPLE_PAYLOAD = "https://brand.example/aqr/oats";

function getOutlineProps(color: string, fill = "none") {
  return {
    fill,
    stroke: color,
    strokeWidth: 4,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  } as const;
}

function createExampleLabelSvg(): string {
  return createLabelSvg(createLabel({ payload: EXAMPLE_PAYLOAD, category: "food", widthMm: 25 }));
}

export function LabelDrawing({ colors }: DrawingProps) {
  const labelSvg = useMemo(() => createExampleLabelSvg(), []);
  return (
    <>
      <Rect
        x={68}
        y={18}
        width={184}
        height={184}
        rx={16}
        {...getOutlineProps(colors.accent, "#fff")}
      />
      <G transform="translate(76 26)">
        <SvgXml xml={labelSvg} width={168} height={168} />
      </G>
    </>
  );
}

export function SweepDrawing({ colors }: DrawingProps) {
  const packOutline = getOutlineProps(colors.accent, colors.page);
  return (
    <>
      <Rect x={34} y={38} width={48} height={70} rx={6} {...packOutline} />
      <Path d="M104 108V62l9-16V28h14v18l9 16v46z" {...packOutline} />
      <Rect x={184} y={58} width={44} height={50} rx={10} {...packOutline} />
      <Path d="M244 108V50l10-16h24l10 16v58zM244 50h44" {...packOutline} />
      <Path d="M22 108h276" {...getOutlineProps(colors.accent)} />
      <Rect
        x={126}
        y={80}
        width={68}
        height={120}
        rx={14}
        {...getOutlineProps(colors.text, colors.page)}
      />
      <Path
        d="M142 132v-10h10M168 122h10v10M178 148v10h-10M152 158h-10v-10"
        {...getOutlineProps(colors.accent)}
      />
      <Path
        d="M104 160H46l14-14m-14 14 14 14M216 160h58l-14-14m14 14-14 14"
        {...getOutlineProps(colors.text)}
      />
    </>
  );
}

/** Ticks that get closer together and higher, then the steady tone. */
export function CuesDrawing({ colors }: DrawingProps) {
  const ticks = [
    { x: 32, height: 28 },
    { x: 84, height: 44 },
    { x: 126, height: 62 },
    { x: 159, height: 82 },
    { x: 185, height: 104 },
    { x: 205, height: 128 },
  ];
  return (
    <>
      {ticks.map(({ x, height }) => (
        <Rect
          key={x}
          x={x}
          y={110 - height / 2}
          width={12}
          height={height}
          rx={6}
          fill={colors.accent}
        />
      ))}
      <Circle cx={264} cy={110} r={28} {...getOutlineProps(colors.text, colors.page)} />
      <Circle cx={264} cy={110} r={11} fill={colors.accent} />
      <Path d="M264 72v16M264 132v16" {...getOutlineProps(colors.text)} />
    </>
  );
}

export function DetailsDrawing({ colors }: DrawingProps) {
  return (
    <>
      <Rect
        x={92}
        y={18}
        width={108}
        height={184}
        rx={18}
        {...getOutlineProps(colors.text, colors.page)}
      />
      <Rect x={108} y={42} width={60} height={12} rx={6} fill={colors.text} />
      <Path
        d="M110 74h72M110 90h54M110 114h72M110 130h40"
        {...getOutlineProps(colors.controlBorder)}
      />
      <Rect x={106} y={158} width={80} height={28} rx={14} fill={colors.accent} />
      <Path
        d="M220 94a24 24 0 0 1 0 32M236 80a44 44 0 0 1 0 60M252 66a64 64 0 0 1 0 88"
        {...getOutlineProps(colors.accent)}
      />
    </>
  );
}

export function HistoryDrawing({ colors }: DrawingProps) {
  return (
    <>
      <Rect
        x={50}
        y={26}
        width={196}
        height={168}
        rx={18}
        {...getOutlineProps(colors.text, colors.page)}
      />
      {[44, 94, 144].map((y) => (
        <G key={y} transform={`translate(68 ${y})`}>
          <Rect width={32} height={32} rx={9} fill={colors.accent} />
          <Rect x={46} y={3} width={88} height={10} rx={5} fill={colors.text} />
          <Path d="M48 26h52" {...getOutlineProps(colors.controlBorder)} />
        </G>
      ))}
      <Circle cx={246} cy={164} r={34} {...getOutlineProps(colors.accent, colors.page)} />
      <Path d="M246 146v18l13 9" {...getOutlineProps(colors.accent)} />
    </>
  );
}

export function PermissionDrawing({ colors }: DrawingProps) {
  return (
    <>
      <Path
        d="M96 62h24l14-20h44l14 20h24a18 18 0 0 1 18 18v76a18 18 0 0 1-18 18H96a18 18 0 0 1-18-18V80a18 18 0 0 1 18-18z"
        {...getOutlineProps(colors.text, colors.page)}
      />
      <Circle cx={156} cy={116} r={32} {...getOutlineProps(colors.text)} />
      <Circle cx={156} cy={116} r={14} fill={colors.accent} />
      <Path d="M220 152v-10a14 14 0 0 1 28 0v10" {...getOutlineProps(colors.accent, colors.page)} />
      <Rect x={210} y={150} width={48} height={40} rx={10} fill={colors.accent} />
      <Path d="M234 165v10" {...getOutlineProps(colors.onAccent)} />
    </>
  );
}
