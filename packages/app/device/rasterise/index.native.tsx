import { atom, createStore, useAtomValue } from "jotai";
import pLimit from "p-limit";
import { useRef } from "react";
import { PixelRatio, View, type ViewInstance } from "react-native";
import { type JsxAST, parse, SvgAst } from "react-native-svg";
import { captureRef } from "react-native-view-shot";
import type { RasteriseHostComponent, SvgToPng } from "./contract";

type Capture = () => Promise<string>;
/** Only the first `onLaidOut` counts, since a second capture could outlive the view. */
type Drawing = { id: number; ast: JsxAST; onLaidOut(capture: Capture): void };

const store = createStore();
const drawingAtom = atom<Drawing | undefined>(undefined);
const oneAtATime = pLimit(1);
let drawn = 0;

export const svgToPng = ((svg) =>
  oneAtATime(() =>
    new Promise<Capture>((onLaidOut) => {
      const ast = parse(svg);
      if (!ast) throw new Error("Not an SVG");
      store.set(drawingAtom, { id: drawn++, ast, onLaidOut });
    })
      .then((capture) => capture())
      .finally(() => store.set(drawingAtom, undefined)),
  )) satisfies SvgToPng;

export const RasteriseHost = (() => {
  const drawing = useAtomValue(drawingAtom, { store });
  const view = useRef<ViewInstance>(null);
  if (!drawing) return null;

  // A capture has the screen's pixels, so the view shrinks to give the size that the SVG names.
  const width = Number(drawing.ast.props.width) / PixelRatio.get();
  const height = Number(drawing.ast.props.height) / PixelRatio.get();
  const capture = async (): Promise<string> => {
    // Layout is reported before the native views are mounted.
    await new Promise(requestAnimationFrame);
    return captureRef(view, { format: "png", result: "base64", useRenderInContext: true });
  };

  return (
    <View
      key={drawing.id}
      ref={view}
      aria-hidden
      collapsable={false}
      onLayout={() => drawing.onLaidOut(capture)}
      style={{ position: "absolute", left: -2 * width, width, height }}
      testID="rasterise-host"
    >
      <SvgAst ast={drawing.ast} override={{ width, height }} />
    </View>
  );
}) satisfies RasteriseHostComponent;
